import type { MultiplexerKind } from '../../src/types/host';
import { FakeSshHost } from '../fakes/FakeSshHost';
import { ListenerSet } from '../fakes/ListenerSet';
import { createHostKey } from './createHostKey';
import { DemoMultiplexer } from './DemoMultiplexer';
import type { DemoPane } from './DemoPane';
import type { DemoScheduler } from './DemoScheduler';
import type { DemoHostSpec } from './demoTypes';

/** The state of a simulated machine. Command handlers on `sshHost` expose it to the app. */
export class DemoHost {
  readonly hostname: string;
  readonly username: string;
  readonly homeDirectory: string;
  readonly sshHost: FakeSshHost;
  readonly installedMultiplexers: MultiplexerKind[];
  readonly multiplexers = { herdr: new DemoMultiplexer(this), tmux: new DemoMultiplexer(this) };
  /** Text files by absolute path. */
  readonly files = new Map<string, string>();
  /** Notified after any change of a pane, a tree or a file. */
  readonly changeListeners = new ListenerSet();
  private readonly directories = new Set<string>();
  private lastNumber = 0;

  constructor(
    spec: DemoHostSpec,
    readonly scheduler: DemoScheduler,
  ) {
    this.hostname = spec.hostname;
    this.sshHost = new FakeSshHost({ hostKey: createHostKey(spec.hostname) });
    this.username = spec.username;
    this.homeDirectory = `/home/${spec.username}`;
    this.installedMultiplexers = spec.multiplexers;
    this.createDirectory('~');
    for (const { multiplexer, location, ...paneSpec } of spec.panes ?? []) {
      this.multiplexers[multiplexer].addPane(...location, paneSpec);
    }
  }

  listPanes(): DemoPane[] {
    return Object.values(this.multiplexers).flatMap((multiplexer) =>
      multiplexer.listLocations().map(({ pane }) => pane),
    );
  }

  /** Finds a pane by its label or by its agent's title. */
  getPane(title: string): DemoPane {
    const pane = this.listPanes().find(
      ({ label, agent }) => (label ?? agent?.state.title) === title,
    );
    if (!pane) throw new RangeError(`${this.hostname} has no pane with the title ${title}`);
    return pane;
  }

  allocateNumber(): number {
    this.lastNumber += 1;
    return this.lastNumber;
  }

  appendFile(path: string, text: string): void {
    this.files.set(path, (this.files.get(path) ?? '') + text);
    this.changeListeners.emit();
  }

  /** Returns the absolute path. */
  createDirectory(path: string): string {
    const directory = this.expandPath(path);
    this.directories.add(directory);
    return directory;
  }

  /** Returns the absolute path if the directory exists. A relative path starts at home. */
  resolveDirectory(path: string): string | undefined {
    const directory = this.expandPath(path);
    return this.directories.has(directory) ? directory : undefined;
  }

  private expandPath(path: string): string {
    const absolutePath = path.startsWith('/')
      ? path
      : `${this.homeDirectory}/${path.replace(/^~\/?/, '')}`;
    return absolutePath.replace(/\/$/, '');
  }
}
