import { FakeSshTransport } from '../../dev/fakes/FakeSshTransport';
import { ListenerSet } from '../../dev/fakes/ListenerSet';
import type {
  AttachOptions,
  Multiplexer,
  TerminalListener,
} from '../../src/services/multiplexers/Multiplexer';
import type { PaneTarget } from '../../src/services/session/SessionContext';
import type { SshTransport } from '../../src/services/ssh/SshTransport';
import type { TerminalContext } from '../../src/services/terminal/TerminalSession';

function createAttachment() {
  return {
    write: jest.fn(),
    resize: jest.fn(),
    scroll: jest.fn(),
    pause: jest.fn(),
    resume: jest.fn(),
    close: jest.fn(),
  };
}

interface AttachRequest {
  options: AttachOptions;
  listener: TerminalListener;
  attachment: ReturnType<typeof createAttachment>;
  /** Both resolve once the caller of `attachTerminal` has seen the outcome. */
  accept(): Promise<void>;
  refuse(error: Error): Promise<void>;
}

/** A session with one pane, whose attach requests wait until the test answers them. */
export class FakeTerminalContext implements TerminalContext {
  readonly requests: AttachRequest[] = [];
  private readonly listeners = new ListenerSet();
  private transport: SshTransport | undefined;
  private isPaneClosed = false;

  constructor() {
    this.connect();
  }

  connect(): void {
    this.transport = new FakeSshTransport(() => undefined);
    this.listeners.emit();
  }

  disconnect(): void {
    this.transport = undefined;
    this.listeners.emit();
  }

  closePane(): void {
    this.isPaneClosed = true;
    this.listeners.emit();
  }

  getLastRequest(): AttachRequest {
    const request = this.requests.at(-1);
    if (!request) throw new Error('attachTerminal was not called');
    return request;
  }

  getTransport = () => this.transport;
  getStartDirectory = () => undefined;
  isClosed = () => false;
  refresh = async () => this.listeners.emit();
  subscribe = (listener: () => void) => this.listeners.add(listener);

  getPaneTarget(): PaneTarget | 'closed' {
    if (this.isPaneClosed) return 'closed';
    // A terminal uses no other part of the target.
    return {
      multiplexer: { attachTerminal: this.attachTerminal },
      pane: { id: '%1' },
    } as PaneTarget;
  }

  private readonly attachTerminal: Multiplexer['attachTerminal'] = (_, options, listener) =>
    new Promise((resolve, reject) => {
      const attachment = createAttachment();
      this.requests.push({
        options,
        listener,
        attachment,
        accept: async () => resolve(attachment),
        refuse: async (error) => reject(error),
      });
    });
}
