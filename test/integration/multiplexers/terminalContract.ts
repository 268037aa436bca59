import { createNonce } from '../../../src/services/common/createNonce';
import { waitUntil } from '../../support/waitUntil';
import { createClosedPane, SHELL_LOCATION, type ContractContext } from './ContractContext';
import { attachTerminal, PHONE_SIZE } from './TestHost';

export function describeTerminalContract(getContext: () => ContractContext): void {
  /** Resolves once the shell has run a command that was typed in the terminal. */
  async function attachShell(existingPaneId?: string) {
    const { harness, multiplexer } = getContext();
    const paneId = existingPaneId ?? (await harness.startShell(SHELL_LOCATION));
    const terminal = await attachTerminal(multiplexer, paneId);
    terminal.attachment.write('echo answer=$((6 * 7))\r');
    await terminal.recorder.waitForOutput('answer=42');
    return { paneId, ...terminal };
  }

  describe('attachTerminal', () => {
    test("gives the pane the phone's size, and follows a resize", async () => {
      const { multiplexer } = getContext();
      const { paneId, attachment } = await attachShell();
      const waitForSize = (expectedSize: string) =>
        waitUntil(async () => {
          attachment.write('stty size\r');
          return (await multiplexer.capturePane(paneId)).screenText.includes(expectedSize);
        });
      await waitForSize(`${PHONE_SIZE.rowCount} ${PHONE_SIZE.columnCount}`);

      attachment.resize({ columnCount: 90, rowCount: 12 });

      await waitForSize('12 90');
    });

    test('keeps the pane, leaves no process and reports no end after close', async () => {
      const { host, multiplexer } = getContext();
      const { paneId, attachment, recorder } = await attachShell();

      attachment.close();

      await host.waitForNoConnectionProcesses();
      expect((await multiplexer.readSnapshot()).panes).toMatchObject([{ id: paneId }]);
      expect(recorder.endReasons).toEqual([]);
    });

    test('ends with paneClosed when the pane is closed beside another', async () => {
      const { harness, multiplexer } = getContext();
      const paneId = await multiplexer.createPane(await harness.startShell(SHELL_LOCATION));
      const { recorder } = await attachShell(paneId);

      await multiplexer.closePane(paneId);

      expect(await recorder.waitForEnd()).toBe('paneClosed');
    });

    test('ends with paneClosed for a pane that was already closed', async () => {
      const context = getContext();

      const { recorder } = await attachTerminal(
        context.multiplexer,
        await createClosedPane(context),
      );

      expect(await recorder.waitForEnd()).toBe('paneClosed');
    });

    test('ends with disconnected, and leaves no process, when the connection drops', async () => {
      const { host } = getContext();
      const { recorder } = await attachShell();

      host.proxy.dropConnections();

      expect(await recorder.waitForEnd()).toBe('disconnected');
      await host.waitForNoConnectionProcesses();
    });
  });

  describe('removeStaleClients', () => {
    test("ends this device's terminal from a silently lost connection", async () => {
      const { host, multiplexer } = getContext();
      await attachShell();
      host.proxy.dropClientSides();

      await (await host.connect(multiplexer.kind)).removeStaleClients();

      await host.waitForNoConnectionProcesses();
    });

    test('spares the terminal of its own connection, and that of another device', async () => {
      const { host, multiplexer } = getContext();
      const { attachment, recorder } = await attachShell();

      await multiplexer.removeStaleClients();
      await (await host.connect(multiplexer.kind, createNonce())).removeStaleClients();

      attachment.write('echo answer=$((7 * 7))\r');
      await recorder.waitForOutput('answer=49');
      expect(recorder.endReasons).toEqual([]);
    });
  });
}
