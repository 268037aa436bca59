import { mkdir } from 'node:fs/promises';
import path from 'node:path';

import { attachPlainShell } from '../../../src/services/terminal/attachPlainShell';
import { PHONE_SIZE, TerminalRecorder, TestHost } from './TestHost';

let host: TestHost;

afterEach(() => host.stop());

async function attachShell(startDirectory?: string) {
  host = await TestHost.start({ loginShell: 'bash' });
  await mkdir(path.join(host.fixture.homeDirectory, "it's here"));
  const recorder = new TerminalRecorder();
  const options = { size: PHONE_SIZE, startDirectory };
  const attachment = await attachPlainShell(await host.openTransport(), options, recorder);
  return { attachment, recorder };
}

test.each(["~/it's here", "it's here"])('starts in the start directory %j', async (directory) => {
  const { attachment, recorder } = await attachShell(directory);

  attachment.write('echo "[$PWD]"\r');

  await recorder.waitForOutput(`[${host.fixture.homeDirectory}/it's here]`);
});

test('says so, and starts at home, if the start directory does not exist', async () => {
  const { attachment, recorder } = await attachShell('/missing');

  attachment.write('echo "[$PWD]"\r');

  await recorder.waitForOutput('/missing could not be opened');
  await recorder.waitForOutput(`[${host.fixture.homeDirectory}]`);
});

test('reads UTF-8 on a host that sets no locale', async () => {
  const { attachment, recorder } = await attachShell();

  attachment.write('echo "[$(locale charmap)]"\r');

  await recorder.waitForOutput('[UTF-8]');
});

test('ends with paneClosed when the shell exits', async () => {
  const { attachment, recorder } = await attachShell();

  attachment.write('exit 7\r');

  expect(await recorder.waitForEnd()).toBe('paneClosed');
});

test('ends with disconnected when the connection drops', async () => {
  const { recorder } = await attachShell();

  host.proxy.dropConnections();

  expect(await recorder.waitForEnd()).toBe('disconnected');
});
