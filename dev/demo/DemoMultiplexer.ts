import type { MultiplexerProblemCode } from '../../src/types/session';
import type { DemoHost } from './DemoHost';
import { DemoPane } from './DemoPane';
import type { PaneSpec } from './demoTypes';

/** A session, workspace, window or tab. `number` is unique on the host. */
interface DemoContainer {
  number: number;
  name: string;
}

export interface PaneLocation {
  /** A tmux session or a herdr workspace. */
  group: DemoContainer;
  /** A tmux window or a herdr tab. */
  window: DemoContainer;
  pane: DemoPane;
}

/** The tree of one multiplexer. A container exists for as long as it has a pane. */
export class DemoMultiplexer {
  /** Makes the handlers print the output that the app reports as this problem. */
  problem?: MultiplexerProblemCode;
  private locations: PaneLocation[] = [];

  constructor(private readonly host: DemoHost) {}

  /** In order of creation. */
  listLocations(): readonly PaneLocation[] {
    return this.locations;
  }

  findLocation(paneNumber: number): PaneLocation | undefined {
    return this.locations.find(({ pane }) => pane.number === paneNumber);
  }

  /** Creates the named containers if they do not exist. */
  addPane(groupName: string, windowName: string, spec: PaneSpec = {}): PaneLocation {
    const siblings = this.locations.filter(({ group }) => group.name === groupName);
    const location = {
      group: siblings[0]?.group ?? this.createContainer(groupName),
      window:
        siblings.find(({ window }) => window.name === windowName)?.window ??
        this.createContainer(windowName),
      pane: new DemoPane(this.host, spec),
    };
    this.locations.push(location);
    location.pane.closeListeners.add(() => {
      this.locations = this.locations.filter((candidate) => candidate !== location);
    });
    this.host.changeListeners.emit();
    return location;
  }

  private createContainer(name: string): DemoContainer {
    return { number: this.host.allocateNumber(), name };
  }
}
