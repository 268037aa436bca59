import isEqual from 'fast-deep-equal';
import { createStore } from 'zustand/vanilla';

import { HISTORY_LINE_COUNT } from '../../constants/limits';
import { POLL_INTERVAL_MS } from '../../constants/polling';
import type { SupportedAgent } from '../../types/agent';
import type { ChatContent, ChatState } from '../../types/chat';
import type { Pane, PaneKey } from '../../types/pane';
import type { PaneTarget, SessionContext } from '../session/SessionContext';
import type { SshTransport } from '../ssh/SshTransport';
import { TranscriptReader } from './TranscriptReader';
import type { TranscriptLocation } from './locators/TranscriptLocator';
import { getTranscriptLocator } from './locators/locatorRegistry';
import type { TranscriptFile } from './transcriptCommands';

/** The time until a result is checked again although the snapshot is unchanged. */
const RECHECK_DELAYS_MS = {
  sessionId: 60_000,
  screen: 15_000,
  process: POLL_INTERVAL_MS,
  unknown: POLL_INTERVAL_MS,
  empty: 750,
};

/** The conversation of one pane. It reads from the host only while the pane is reachable. */
export class ChatFeed {
  readonly store = createStore<ChatState>(() => ({
    content: { kind: 'loading' },
    isPaneClosed: false,
  }));

  private unsubscribe?: () => void;
  private reader?: TranscriptReader;
  /** What the snapshot said about the session when the reader's file was last identified. */
  private readerSessionKey?: string;
  /** The inputs of the latest search. A search whose inputs are no longer these is discarded. */
  private search?: { transport: SshTransport; key: string };
  private recheckTimer?: ReturnType<typeof setTimeout>;

  constructor(
    private readonly context: SessionContext,
    private readonly paneKey: PaneKey,
  ) {}

  /** Reads until `dispose`, after which it may be called again. */
  start(): void {
    this.unsubscribe = this.context.subscribe(() => this.handleContextChange());
    this.handleContextChange();
  }

  /** Never rejects; a failure shows in `olderMessages`. */
  async loadOlderMessages(): Promise<void> {
    await this.reader?.loadOlderMessages();
  }

  /** Starts again after the content has failed to load. */
  retry(): void {
    this.suspend();
    this.reader = undefined;
    this.setContent({ kind: 'loading' });
    this.handleContextChange();
  }

  dispose(): void {
    this.unsubscribe?.();
    this.suspend();
  }

  private suspend(): void {
    this.search = undefined;
    clearTimeout(this.recheckTimer);
    this.reader?.setTransport(undefined);
  }

  private handleContextChange(): void {
    const transport = this.context.getTransport();
    const target = this.context.getPaneTarget(this.paneKey);
    if (target !== 'unavailable' && (target === 'closed') !== this.store.getState().isPaneClosed) {
      this.store.setState({ isPaneClosed: target === 'closed' });
    }
    if (!transport || typeof target === 'string') return this.suspend();

    this.reader?.setTransport(transport);
    const key = `${getSessionKey(target)} ${target.pane.agentStatus}`;
    if (this.search?.transport === transport && this.search.key === key) return;
    clearTimeout(this.recheckTimer);
    this.search = { transport, key };
    void this.runSearch(transport, target);
  }

  private async runSearch(transport: SshTransport, target: PaneTarget): Promise<void> {
    const { search } = this;
    let delayMs = RECHECK_DELAYS_MS.unknown;
    try {
      const agent = getRunningAgent(target.pane);
      const location: TranscriptLocation = agent
        ? await getTranscriptLocator(agent).locateTranscript(transport, target)
        : { status: 'unknown' };
      if (this.search !== search) return;
      delayMs =
        RECHECK_DELAYS_MS[location.status === 'found' ? location.evidence : location.status];

      if (agent && location.status === 'found') {
        const directory = target.snapshot.path;
        this.openTranscript(transport, { agent, directory, path: location.path });
        this.readerSessionKey = getSessionKey(target);
      } else if (location.status === 'empty') {
        this.showWithoutTranscript({ kind: 'empty' });
      } else if (this.reader && !agent) {
        // The conversation stays readable, but an agent that starts here later is another session.
        this.readerSessionKey = undefined;
      } else if (!this.reader || this.readerSessionKey !== getSessionKey(target)) {
        const capture = await target.multiplexer.capturePane(target.pane.id, HISTORY_LINE_COUNT);
        if (this.search !== search) return;
        this.showWithoutTranscript({ kind: 'capture', text: getLastLines(capture.screenText) });
      }
    } catch {
      if (this.search !== search) return;
      if (this.store.getState().content.kind === 'loading') this.setContent({ kind: 'failed' });
    }
    if (this.search !== search) return;
    this.recheckTimer = setTimeout(() => {
      this.search = undefined;
      this.handleContextChange();
    }, delayMs);
  }

  private openTranscript(transport: SshTransport, file: TranscriptFile): void {
    if (this.reader?.file.path === file.path) return;
    this.reader?.setTransport(undefined);
    const reader = new TranscriptReader(file, (content) => {
      if (this.reader === reader) this.setContent(content);
    });
    this.reader = reader;
    reader.setTransport(transport);
  }

  private showWithoutTranscript(content: ChatContent): void {
    this.reader?.setTransport(undefined);
    this.reader = undefined;
    if (!isEqual(content, this.store.getState().content)) this.setContent(content);
  }

  private setContent(content: ChatContent): void {
    this.store.setState({ content });
  }
}

function getRunningAgent({ agent, agentStatus }: Pane): SupportedAgent | undefined {
  return agent === 'none' || agent === 'other' || agentStatus === 'exited' ? undefined : agent;
}

function getSessionKey({ pane, snapshot }: PaneTarget): string {
  const agent = getRunningAgent(pane);
  const sessionName = agent && getTranscriptLocator(agent).getSessionName(snapshot.terminalTitle);
  return JSON.stringify([agent, snapshot.agentSessionId, sessionName]);
}

/** Drops the blank rows with which an agent pushes its input box to the bottom of the pane. */
function getLastLines(screenText: string): string {
  const lines = screenText.trimEnd().split('\n').slice(-HISTORY_LINE_COUNT);
  return lines
    .map((line) => line.trimEnd())
    .join('\n')
    .replace(/\n{3,}/g, '\n\n');
}
