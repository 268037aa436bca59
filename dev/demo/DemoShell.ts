import { abbreviateHomeDirectory } from '../../src/services/multiplexers/abbreviateHomeDirectory';
import type { TerminalSize } from '../../src/services/ssh/SshTransport';
import type { SupportedAgent } from '../../src/types/agent';
import type { AgentInput } from '../agents/agentTypes';
import { editText, InputDecoder, isKey } from '../agents/InputDecoder';
import type { DemoHost } from './DemoHost';
import { runShellCommand } from './shellCommands';

const MAX_LINE_COUNT = 2000;

interface ShellListener {
  onStartAgent(agent: SupportedAgent): void;
  onExit(): void;
}

function splitIntoRows(line: string, columnCount: number): string[] {
  const characters = Array.from(line);
  const rowCount = Math.max(1, Math.ceil(characters.length / columnCount));
  return Array.from({ length: rowCount }, (_, index) =>
    characters.slice(index * columnCount, (index + 1) * columnCount).join(''),
  );
}

/** A line editor with a few commands. */
export class DemoShell {
  private lines: string[] = [];
  private inputText = '';
  private readonly history: string[] = [];
  private historyIndex = 0;
  private readonly decoder = new InputDecoder();

  constructor(
    private readonly host: DemoHost,
    public directory: string,
    private readonly listener: ShellListener,
  ) {}

  write(data: string): void {
    this.decoder.decode(data).forEach((input) => this.handleInput(input));
  }

  /** Returns the history and the screen. The cursor is at the end of the last row. */
  render({ columnCount }: TerminalSize): string[] {
    return [...this.lines, ...this.formatPromptLines()].flatMap((line) =>
      splitIntoRows(line, columnCount),
    );
  }

  private handleInput(input: AgentInput): void {
    if (isKey(input, 'Enter')) {
      const commandLine = this.inputText;
      this.commitInput();
      commandLine.split('\n').forEach((line) => this.runCommandLine(line.trim()));
    } else if (isKey(input, 'CtrlC')) {
      this.inputText += '^C';
      this.commitInput();
    } else if (isKey(input, 'CtrlL')) {
      this.lines = [];
    } else if (isKey(input, 'CtrlD') && !this.inputText) {
      this.listener.onExit();
    } else if (isKey(input, 'Up', 'Down')) {
      const nextIndex = this.historyIndex + (isKey(input, 'Up') ? -1 : 1);
      this.historyIndex = Math.min(this.history.length, Math.max(0, nextIndex));
      this.inputText = this.history[this.historyIndex] ?? '';
    } else {
      this.inputText = editText(this.inputText, input);
    }
  }

  private runCommandLine(commandLine: string): void {
    if (!commandLine) return;
    this.historyIndex = this.history.push(commandLine);
    const words = commandLine.split(/\s+/);
    const [name, argument = '~'] = words;
    if (name === 'clear') this.lines = [];
    else if (name === 'exit') this.listener.onExit();
    else if (name === 'claude') this.listener.onStartAgent('claude-code');
    else if (name === 'codex') this.listener.onStartAgent('codex');
    else if (name === 'cd') this.changeDirectory(argument);
    else
      this.appendLines(
        runShellCommand(words, { directory: this.directory, username: this.host.username }).split(
          '\n',
        ),
      );
  }

  private changeDirectory(path: string): void {
    const directory = this.host.resolveDirectory(path);
    if (directory) this.directory = directory;
    else this.appendLines([`cd: ${path}: No such file or directory`]);
  }

  private formatPromptLines(): string[] {
    const { username, hostname, homeDirectory } = this.host;
    const directory = abbreviateHomeDirectory(this.directory, homeDirectory);
    return `${username}@${hostname.split('.')[0]} ${directory} $ ${this.inputText}`.split('\n');
  }

  private commitInput(): void {
    this.appendLines(this.formatPromptLines());
    this.inputText = '';
  }

  private appendLines(lines: string[]): void {
    this.lines = [...this.lines, ...lines].slice(-MAX_LINE_COUNT);
  }
}
