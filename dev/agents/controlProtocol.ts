import type { Socket } from 'node:net';
import { createInterface } from 'node:readline';

import type { AgentEvent, AgentRequest, ConversationEntry } from './agentTypes';
import type { AgentOptions } from './SimulatedAgent';

export interface ProgramOptions extends AgentOptions {
  homeDirectory: string;
  controlSocketPath: string;
  replyDelayMs?: number;
}

export type ControlCommand =
  | { type: 'showPrompt' | 'queuePrompt'; request: AgentRequest }
  | { type: 'setWorking' | 'synchronize' | 'exit' }
  | { type: 'setIdle'; replyText?: string }
  | { type: 'appendEntry'; entry: ConversationEntry };

/** `at` is in milliseconds since the epoch, on the clock that the test shares. */
export type RecordedEvent = AgentEvent & { at: number };

export interface ProgramState {
  processId: number;
  sessionId: string;
  transcriptPath: string;
  /** When the current screen was written to the terminal. */
  drawnAt: number;
}

export type ControlReport =
  | { type: 'event'; event: RecordedEvent }
  | { type: 'input'; text: string }
  /** Sent once per command, in order, after its effect is drawn. */
  | { type: 'acknowledgement'; state: ProgramState };

/** Exchanges one JSON value a line over `socket`. Returns the function that sends. */
export function openControlChannel<Incoming, Outgoing>(
  socket: Socket,
  onMessage: (message: Incoming) => void,
): (message: Outgoing) => void {
  createInterface({ input: socket })
    .on('line', (line) => onMessage(JSON.parse(line) as Incoming))
    // Either end may exit at any time; the socket's `close` event follows.
    .on('error', () => socket.destroy());
  return (message) => socket.write(`${JSON.stringify(message)}\n`);
}
