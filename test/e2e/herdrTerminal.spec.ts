import { installFakeHerdr } from '../../dev/herdr/installFakeHerdr';
import { connectToFixture } from '../../dev/sshd/connectToFixture';
import type { SshdFixture } from '../../dev/sshd/startSshdFixture';
import { createHerdrMultiplexer } from '../../src/services/multiplexers/herdr/createHerdrMultiplexer';
import type { TerminalEndReason } from '../../src/services/multiplexers/Multiplexer';
import { expect, test } from './support/fixtures';
import { getButton, getRow } from './support/locators';
import { REAL_HOST_NAME } from './support/saveRealHost';
import { holdTouch } from './support/touch';
import { describeTerminalChecks } from './terminal/describeTerminalChecks';
import { HostTerminal } from './terminal/HostTerminal';

async function startHerdrShell(sshd: SshdFixture, label: string) {
  const { binaryPath, defaultSession } = await installFakeHerdr(sshd);
  return { binaryPath, paneId: await defaultSession.createPane({ label, command: 'exec sh' }) };
}

describeTerminalChecks('herdr', startHerdrShell);

test("repeats a held arrow in the cursor-key mode of a herdr pane's program", async ({
  page,
  sshd,
  openRealHost,
}) => {
  await startHerdrShell(sshd, 'scratch');
  await openRealHost();
  const terminal = await HostTerminal.openPane(page, sshd, 'scratch');
  await terminal.startRecording('\\033[?1h');

  await holdTouch(getButton(page, 'Up arrow'), () =>
    expect.poll(() => terminal.readRecording()).toMatch(/^(\x1bOA){3,}$/),
  );
});

test('asks before it takes a herdr pane from another client', async ({
  page,
  sshd,
  openRealHost,
}) => {
  const { binaryPath, paneId } = await startHerdrShell(sshd, 'scratch');
  const transport = await connectToFixture(sshd);
  const tablet = createHerdrMultiplexer({
    transport,
    binaryPaths: [binaryPath],
    deviceId: 'tablet',
  });
  const endReasons: TerminalEndReason[] = [];
  await new Promise((resolve, reject) => {
    const options = { size: { columnCount: 100, rowCount: 40 }, shouldTakeOver: false };
    const listener = {
      onData: resolve,
      onEnd: (reason: TerminalEndReason) => endReasons.push(reason),
    };
    tablet.attachTerminal(paneId, options, listener).catch(reject);
  });
  await openRealHost();
  await getRow(page, REAL_HOST_NAME).tap();
  await getRow(page, 'scratch').tap();
  await expect(getButton(page, 'Take over')).toBeVisible();
  expect(endReasons).toEqual([]);

  await getButton(page, 'Take over').tap();

  await HostTerminal.waitForPrompt(page, sshd);
  await expect.poll(() => endReasons).toEqual(['inUse']);
});
