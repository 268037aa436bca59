import type { ScriptedAgent } from '../../../dev/agents/startScriptedAgent';
import { MAX_REPLY_BYTES } from '../../../src/constants/limits';
import { getAgentDefinition } from '../../../src/services/agents/agentRegistry';
import { createNonce } from '../../../src/services/common/createNonce';
import type { Multiplexer } from '../../../src/services/multiplexers/Multiplexer';
import { normalizeScreen } from '../../../src/services/multiplexers/screenGuard';
import type { KeyName, PaneInput, WriteGuard } from '../../../src/types/paneWrite';
import { waitUntil } from '../../support/waitUntil';
import { AGENT_LOCATION, createClosedPane, type ContractContext } from './ContractContext';
import { waitForScreenText } from './TestHost';

const INPUT_BOX_GUARD: WriteGuard = getAgentDefinition('claude-code').inputBoxGuard;
const APPROVE_KEY: PaneInput = { type: 'key', key: '1' };

export function describeWriteContract(getContext: () => ContractContext): void {
  describe('writeToPane', () => {
    let multiplexer: Multiplexer;
    let agent: ScriptedAgent;

    beforeEach(async () => {
      const context = getContext();
      multiplexer = context.multiplexer;
      agent = await context.harness.startAgent('claude-code', AGENT_LOCATION);
      await agent.setIdle('All done.');
      await waitForScreenText(multiplexer, agent.paneId, 'All done.');
    });

    async function showPrompt(command: string): Promise<WriteGuard> {
      await agent.showPrompt({ type: 'command', command });
      await waitForScreenText(multiplexer, agent.paneId, command);
      const { screenText } = await multiplexer.capturePane(agent.paneId);
      return { type: 'prompt', block: normalizeScreen(screenText) };
    }

    function write(guard: WriteGuard, input: PaneInput, paneId = agent.paneId) {
      const tokens = { expectedToken: '', newToken: createNonce() };
      return multiplexer.writeToPane(paneId, { guard, input }, tokens);
    }

    async function expectReceivedBytes(expectedBytes: string): Promise<void> {
      await waitUntil(async () => (await agent.readReceivedBytes()).length >= expectedBytes.length);
      expect(await agent.readReceivedBytes()).toBe(expectedBytes);
    }

    test('sends the key, and nothing else, to the prompt that is on screen', async () => {
      expect(await write(await showPrompt('npm test'), APPROVE_KEY)).toBe('written');

      await expectReceivedBytes('1');
    });

    test('sends nothing if another prompt replaced the expected one', async () => {
      const guard = await showPrompt('npm test');
      await showPrompt('npm test && npm publish');

      expect(await write(guard, APPROVE_KEY)).toBe('screenChanged');

      await expectReceivedBytes('');
    });

    test('pastes nothing while a prompt hides the input box', async () => {
      await showPrompt('npm test');

      expect(await write(INPUT_BOX_GUARD, { type: 'paste', text: 'why' })).toBe('screenChanged');

      await expectReceivedBytes('');
    });

    test('reports screenChanged for a closed pane', async () => {
      const paneId = await createClosedPane(getContext());

      expect(await write(INPUT_BOX_GUARD, APPROVE_KEY, paneId)).toBe('screenChanged');
    });

    test.each<[KeyName, string]>([
      ['Enter', '\r'],
      ['Escape', '\x1b'],
      ['ShiftTab', '\x1b[Z'],
      ['Down', '\x1b[B'],
      ['ShiftLeft', '\x1b[1;2D'],
      ['CtrlU', '\x15'],
    ])('sends %s as %j', async (key, expectedBytes) => {
      await write(INPUT_BOX_GUARD, { type: 'key', key });

      await expectReceivedBytes(expectedBytes);
    });

    test.each([
      ['text that a shell or a multiplexer would interpret', `-n '"\\ $(id) #(id) %s 🚀\n\tend;`],
      ['a reply of the maximum size', 'é'.repeat(MAX_REPLY_BYTES / 2)],
    ])('pastes %s unchanged, in brackets', async (_name, text) => {
      expect(await write(INPUT_BOX_GUARD, { type: 'paste', text })).toBe('written');

      await waitUntil(async () => (await agent.readReceivedBytes()).endsWith('\x1b[201~'));
      // A terminal may paste a line break as a carriage return.
      const receivedText = (await agent.readReceivedBytes()).replaceAll('\r', '\n');
      expect(receivedText).toBe(`\x1b[200~${text}\x1b[201~`);
    });
  });
}
