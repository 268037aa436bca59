import type { TerminalSize } from '../../src/services/ssh/SshTransport';
import type { KeyName } from '../../src/types/paneWrite';
import type { AgentEvent } from '../agents/agentTypes';
import { createSessionFile } from '../agents/claudeCode/createSessionFile';
import { encodeKey, PASTE_END, PASTE_START } from '../agents/InputDecoder';
import type { SimulatedAgent } from '../agents/SimulatedAgent';
import { wrapText } from '../agents/textLayout';
import { ListenerSet } from '../fakes/ListenerSet';
import { createDemoAgent } from './createDemoAgent';
import type { DemoHost } from './DemoHost';
import { DemoShell } from './DemoShell';
import type { AgentSpec, PaneSpec } from './demoTypes';

export const DESKTOP_SIZE: TerminalSize = { columnCount: 100, rowCount: 40 };
const FIRST_PROCESS_ID = 4000;

/** A terminal that runs a shell, or an agent on top of that shell. */
export class DemoPane {
  /** Unique on the host. */
  readonly number: number;
  readonly processId: number;
  otherAgent: PaneSpec['otherAgent'];
  /** Undefined while the shell is in the foreground. */
  agent?: SimulatedAgent;
  label?: string;
  replyToken = '';
  size = DESKTOP_SIZE;
  /** How many rows an attached terminal is scrolled into history. */
  scrollOffset = 0;
  /** All input so far. */
  receivedText = '';
  readonly agentEvents: AgentEvent[] = [];
  readonly changeListeners = new ListenerSet();
  readonly closeListeners = new ListenerSet();
  private readonly shell: DemoShell;
  private hasSessionFile = false;

  constructor(
    readonly host: DemoHost,
    spec: PaneSpec,
  ) {
    this.number = host.allocateNumber();
    this.processId = FIRST_PROCESS_ID + this.number;
    this.label = spec.label;
    this.otherAgent = spec.otherAgent;
    this.shell = new DemoShell(host, host.createDirectory(spec.directory ?? '~'), {
      onStartAgent: (agent) => this.startAgent({ agent }),
      onExit: () => this.close(),
    });
    spec.shellHistory?.forEach((commandLine) => this.shell.write(`${commandLine}\r`));
    if (spec.agent) this.startAgent(spec.agent);
    this.changeListeners.add(() => host.changeListeners.emit());
  }

  /** Absolute. */
  getDirectory(): string {
    return this.shell.directory;
  }

  getCommand(): string {
    return this.agent?.profile.processName ?? this.otherAgent?.name ?? 'zsh';
  }

  getTerminalTitle(): string {
    return this.agent?.getTitle() ?? '';
  }

  /** Claude Code's `sessions/<pid>.json`, if the pane runs one that has written it. */
  getSessionFile() {
    return this.agent && this.hasSessionFile
      ? createSessionFile(this.agent, this.processId, 0)
      : undefined;
  }

  /** The path of the agent's transcript in `host.files`, once that file exists. */
  getTranscriptPath(): string | undefined {
    const path = this.agent?.profile.getTranscriptPath(this.agent.state);
    return path !== undefined && this.host.files.has(path) ? path : undefined;
  }

  /** Returns the history followed by the visible rows. */
  render(): string[] {
    if (this.otherAgent) return wrapText(this.otherAgent.screenText, this.size.columnCount);
    return (this.agent ?? this.shell).render(this.size);
  }

  /** Returns plain text with a line feed after each row. */
  capture(historyLineCount = 0): string {
    const rows = this.render().slice(-(this.size.rowCount + historyLineCount));
    return rows.map((row) => `${row.trimEnd()}\n`).join('');
  }

  write(data: string): void {
    this.receivedText += data;
    this.scrollOffset = 0;
    if (this.otherAgent) this.otherAgent = undefined;
    else (this.agent ?? this.shell).write(data);
    this.changeListeners.emit();
  }

  sendKey(key: KeyName): void {
    this.write(encodeKey(key));
  }

  paste(text: string): void {
    this.write(PASTE_START + text + PASTE_END);
  }

  rename(label: string): void {
    this.label = label;
    this.changeListeners.emit();
  }

  resize(size: TerminalSize): void {
    this.size = size;
    this.changeListeners.emit();
  }

  /** A negative `lineCount` moves into history. */
  scroll(lineCount: number): void {
    const maxOffset = Math.max(0, this.render().length - this.size.rowCount);
    this.scrollOffset = Math.min(maxOffset, Math.max(0, this.scrollOffset - lineCount));
    this.changeListeners.emit();
  }

  close(): void {
    this.closeListeners.emit();
    this.host.changeListeners.emit();
  }

  private startAgent(spec: AgentSpec): void {
    const agent = createDemoAgent(this.host, this.getDirectory(), spec);
    this.agent = agent;
    this.hasSessionFile = !spec.hasNoFiles;
    agent.changeListeners.add(() => this.changeListeners.emit());
    agent.eventListeners.add((event) => {
      this.agentEvents.push(event);
      if (event.type !== 'exited') return;
      this.agent = undefined;
      this.changeListeners.emit();
    });
  }
}
