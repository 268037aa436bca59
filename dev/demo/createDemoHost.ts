import { attachPane } from './attachPane';
import { DemoHost } from './DemoHost';
import { DemoPane } from './DemoPane';
import type { DemoScheduler } from './DemoScheduler';
import type { DemoHostSpec } from './demoTypes';
import { installHerdrHandlers } from './herdrHandlers';
import { installTmuxHandlers } from './tmuxHandlers';
import { installTranscriptHandlers } from './transcriptHandlers';

function installShellHandlers(host: DemoHost): void {
  host.sshHost.execHandlers.set('detect-multiplexers', () => ({
    stdout: host.installedMultiplexers.map((kind) => `/usr/local/bin/${kind}\n`).join(''),
  }));
  host.sshHost.channelHandlers.set('plain-shell', ({ args: [path = ''] }, channel) =>
    attachPane(new DemoPane(host, { directory: host.resolveDirectory(path) }), channel),
  );
}

/** Creates a host that answers every command of the app. */
export function createDemoHost(spec: DemoHostSpec, scheduler: DemoScheduler): DemoHost {
  const host = new DemoHost(spec, scheduler);
  installShellHandlers(host);
  installTmuxHandlers(host);
  installHerdrHandlers(host);
  installTranscriptHandlers(host);
  return host;
}
