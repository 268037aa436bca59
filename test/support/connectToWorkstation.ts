import { createDemoHost } from '../../dev/demo/createDemoHost';
import { ManualScheduler } from '../../dev/demo/DemoScheduler';
import { FakeSshTransport } from '../../dev/fakes/FakeSshTransport';
import { WORKSTATION } from '../../dev/scenarios/hosts/workstation';
import { detectMultiplexers } from '../../src/services/multiplexers/detectMultiplexers';
import type { MultiplexerKind } from '../../src/types/host';

/** Connects the fake transport to the demo workstation, with only `kind` installed. */
export async function connectToWorkstation(kind: MultiplexerKind) {
  const scheduler = new ManualScheduler();
  const host = createDemoHost({ ...WORKSTATION, multiplexers: [kind] }, scheduler);
  const transport = new FakeSshTransport(() => host.sshHost);
  await transport.connect({ hostname: host.hostname, port: 22, username: host.username });
  await transport.authenticate({ type: 'password', password: 'any' });
  const [multiplexer] = await detectMultiplexers(transport, 'device');
  if (!multiplexer) throw new Error(`${kind} was not detected`);
  return { host, scheduler, multiplexer };
}
