import type { AgentProfile, AgentState, ConversationEntry } from './agentTypes';

/** What a simulated agent needs from the machine it runs on. */
export interface AgentEnvironment {
  homeDirectory: string;
  getTime(): number;
  createUuid(): string;
  appendFile(path: string, text: string): void;
  /** Returns base64, or undefined unless `path` is a PNG file. */
  readPngFile(path: string): string | undefined;
}

/** The entries of the current session, on the screen and in the transcript file. */
export class Conversation {
  private entries: ConversationEntry[] = [];
  private hasTranscript = false;

  constructor(
    private readonly profile: AgentProfile,
    private readonly state: AgentState,
    private readonly environment: AgentEnvironment,
  ) {}

  append(entry: ConversationEntry, time = this.environment.getTime()): void {
    const { profile, state, environment } = this;
    const records = profile.createRecords(entry, {
      ...state,
      time,
      hasTranscript: this.hasTranscript,
      createUuid: environment.createUuid,
    });
    this.entries.push(entry);
    if (records.length === 0) return;
    this.hasTranscript = true;
    const lines = records.map((record) => `${JSON.stringify(record)}\n`);
    environment.appendFile(profile.getTranscriptPath(state), lines.join(''));
  }

  /** Starts a new session, which has its own transcript file. */
  clear(): void {
    this.entries = [];
    this.hasTranscript = false;
    this.state.sessionId = this.environment.createUuid();
    this.state.sessionStartedAt = this.environment.getTime();
  }

  /** Returns at most `rowCount` rows from the end. */
  render(columnCount: number, rowCount: number): string[] {
    const rows = this.entries
      .slice(-rowCount)
      .flatMap((entry) => this.profile.renderEntry(entry, columnCount));
    return [...this.profile.renderBanner(this.state), ...rows].slice(-rowCount);
  }
}
