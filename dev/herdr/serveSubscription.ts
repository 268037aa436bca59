import type { Socket } from 'node:net';

import { z } from 'zod';

import { formatError, formatJsonLine, formatSuccess } from './herdrResponses';
import type { PaneTree } from './PaneTree';

const STATUS_EVENT = 'pane.agent_status_changed';
const SERVER_EVENT_PATTERN =
  /^((workspace|tab)\.(created|closed|renamed)|pane\.(created|closed|moved|exited|agent_detected))$/;

const requestSchema = z.strictObject({
  id: z.string(),
  method: z.literal('events.subscribe'),
  params: z.strictObject({
    subscriptions: z.array(
      z.union([
        z.strictObject({ type: z.literal(STATUS_EVENT), pane_id: z.string() }),
        z.strictObject({ type: z.string().regex(SERVER_EVENT_PATTERN) }),
      ]),
    ),
  }),
});

/** Streams events until the socket closes. Returns the watched pane ids, or undefined on refusal. */
export function serveSubscription(
  tree: PaneTree,
  socket: Socket,
  rawRequest: unknown,
): string[] | undefined {
  const { data: request, error } = requestSchema.safeParse(rawRequest);
  if (!request) {
    socket.end(formatError('invalid_request', error.message));
    return undefined;
  }
  const { subscriptions } = request.params;
  const paneIds = subscriptions.flatMap((entry) => ('pane_id' in entry ? [entry.pane_id] : []));
  if (!paneIds.every((paneId) => tree.panes.some((pane) => pane.paneId === paneId))) {
    socket.end(formatError('pane_not_found', 'pane not found', request.id));
    return undefined;
  }

  socket.write(formatSuccess({ type: 'subscription_started' }, request.id));
  const unsubscribe = tree.events.add(({ type, paneId, data }) => {
    if (!socket.writable) return;
    if (type === STATUS_EVENT) {
      if (paneIds.includes(paneId)) socket.write(formatJsonLine({ event: type, data }));
    } else if (subscriptions.some((subscription) => subscription.type === type)) {
      const event = type.replace('.', '_');
      socket.write(formatJsonLine({ event, data: { type: event, ...data } }));
    }
  });
  socket.on('close', unsubscribe);
  return paneIds;
}
