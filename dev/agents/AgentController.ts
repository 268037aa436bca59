import type { Socket } from 'node:net';

import type { AgentRequest, ConversationEntry } from './agentTypes';
import {
  type ControlCommand,
  type ControlReport,
  openControlChannel,
  type ProgramState,
  type RecordedEvent,
} from './controlProtocol';

/**
 * Controls one running scripted agent. A command resolves once the program has written the new
 * screen, which a multiplexer shows a moment later.
 */
export class AgentController {
  private readonly events: RecordedEvent[] = [];
  private readonly chunks: string[] = [];
  private readonly pendingCommands: ((state: ProgramState | undefined) => void)[] = [];
  private readonly sendCommand: (command: ControlCommand) => void;
  private readonly closePromise: Promise<void>;

  constructor(private readonly socket: Socket) {
    this.sendCommand = openControlChannel<ControlReport, ControlCommand>(socket, (report) => {
      if (report.type === 'event') this.events.push(report.event);
      else if (report.type === 'input') this.chunks.push(report.text);
      else this.pendingCommands.shift()?.(report.state);
    });
    this.closePromise = new Promise((resolve) => {
      socket.on('close', () => {
        this.pendingCommands.splice(0).forEach((settle) => settle(undefined));
        resolve();
      });
    });
  }

  /** Replaces any open dialog, as if someone had answered it on the host. */
  showPrompt(request: AgentRequest): Promise<ProgramState> {
    return this.runCommand({ type: 'showPrompt', request });
  }

  /** Shows `request` as soon as the open dialogs are answered. */
  queuePrompt(request: AgentRequest): Promise<ProgramState> {
    return this.runCommand({ type: 'queuePrompt', request });
  }

  setWorking(): Promise<ProgramState> {
    return this.runCommand({ type: 'setWorking' });
  }

  /** Ends the turn, with `replyText` as its last message. */
  setIdle(replyText?: string): Promise<ProgramState> {
    return this.runCommand({ type: 'setIdle', replyText });
  }

  appendEntry(entry: ConversationEntry): Promise<ProgramState> {
    return this.runCommand({ type: 'appendEntry', entry });
  }

  readState(): Promise<ProgramState> {
    return this.runCommand({ type: 'synchronize' });
  }

  /** Returns all terminal input so far, decoded as UTF-8. */
  async readReceivedBytes(): Promise<string> {
    await this.requestCommand({ type: 'synchronize' });
    return this.chunks.join('');
  }

  /** Returns what the agent's input has caused so far. */
  async readEvents(): Promise<RecordedEvent[]> {
    await this.requestCommand({ type: 'synchronize' });
    return [...this.events];
  }

  async exit(): Promise<void> {
    await this.requestCommand({ type: 'exit' });
    await this.closePromise;
  }

  /** Resolves to undefined if the program has ended. */
  private requestCommand(command: ControlCommand): Promise<ProgramState | undefined> {
    if (!this.socket.writable) return Promise.resolve(undefined);
    this.sendCommand(command);
    return new Promise((resolve) => this.pendingCommands.push(resolve));
  }

  private async runCommand(command: ControlCommand): Promise<ProgramState> {
    const state = await this.requestCommand(command);
    if (!state) throw new Error(`The scripted agent ended before command ${command.type}`);
    return state;
  }
}
