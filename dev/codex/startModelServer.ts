import { randomUUID } from 'node:crypto';
import { createServer, type ServerResponse } from 'node:http';
import { text as readText } from 'node:stream/consumers';

import { closeServer, listenOnLoopback, LOOPBACK_ADDRESS } from '../sshd/loopback';
import { createTextOutput, type ModelOutput } from './modelOutputs';

/** A promise keeps the turn working until it resolves. */
export type ModelResponse = ModelOutput[] | Promise<ModelOutput[]>;

export interface ModelServer {
  url: string;
  /** The body of each request for a turn, as JSON text. */
  requestBodies: string[];
  /** Each request takes the next response; without one, the model says "Done." */
  queueResponses(...responses: ModelResponse[]): void;
  stop(): Promise<void>;
}

function streamOutputs(response: ServerResponse, outputs: ModelOutput[]): void {
  const id = `resp_${randomUUID()}`;
  const events = [
    { type: 'response.created', response: { id } },
    ...outputs.map((item) => ({ type: 'response.output_item.done', item })),
    { type: 'response.completed', response: { id } },
  ];
  response.writeHead(200, { 'content-type': 'text/event-stream' });
  response.end(
    events.map((event) => `event: ${event.type}\ndata: ${JSON.stringify(event)}\n\n`).join(''),
  );
}

/** Serves the part of the Responses API that Codex needs, on loopback. It refuses to be a proxy. */
export async function startModelServer(): Promise<ModelServer> {
  const queuedResponses: ModelResponse[] = [];
  const requestBodies: string[] = [];

  async function createOutputs(body: string): Promise<ModelOutput[]> {
    // A request with an output format asks for the thread's name.
    const { text } = JSON.parse(body) as { text?: { format?: unknown } };
    if (text?.format) return [createTextOutput(JSON.stringify({ title: 'Scripted thread' }))];
    requestBodies.push(body);
    return queuedResponses.shift() ?? [createTextOutput('Done.')];
  }

  const server = createServer((request, response) => {
    if (request.url !== '/v1/responses') {
      response.writeHead(404).end();
      return;
    }
    readText(request)
      .then(createOutputs)
      .then((outputs) => streamOutputs(response, outputs))
      .catch(() => response.destroy());
  });
  const port = await listenOnLoopback(server);
  return {
    url: `http://${LOOPBACK_ADDRESS}:${port}`,
    requestBodies,
    queueResponses: (...responses) => queuedResponses.push(...responses),
    stop() {
      server.closeAllConnections();
      return closeServer(server);
    },
  };
}
