import { randomUUID } from 'node:crypto';

import fc from 'fast-check';

import type { AgentRequest } from '../../../dev/agents/agentTypes';
import { SimulatedAgent } from '../../../dev/agents/SimulatedAgent';
import * as claudeCodeScreens from '../../../test/support/claudeCodeScreens';
import { listCodexScreenNames, readCodexScreen } from '../../../test/support/readCodexScreen';
import type { SupportedAgent } from '../../types/agent';
import { normalizeScreen } from '../multiplexers/screenGuard';
import { parseAgentScreen } from './parseAgentScreen';

const RUN_OPTIONS = { seed: 4, numRuns: 500 };
const MUTATION_RUN_OPTIONS = { ...RUN_OPTIONS, numRuns: 3000 };

const SCREENS: Record<SupportedAgent, string[]> = {
  'claude-code': Object.values(claudeCodeScreens).filter((value) => typeof value === 'string'),
  codex: listCodexScreenNames().map(readCodexScreen),
};

const FRAGMENTS = ['\n', ' ', '❯ ', '› ', '1. Yes', '2. ', '─'.repeat(45), '│', '[ ]', '?', '\r'];

const wordArbitrary = fc.stringMatching(/^[a-z][a-z0-9]{0,13}$/);
const textArbitrary = fc
  .array(wordArbitrary, { minLength: 1, maxLength: 25, size: 'max' })
  .map((words) => words.join(' '));
const editArbitrary = fc.tuple(fc.nat(), fc.nat(400), fc.constantFrom('', ...FRAGMENTS));
const widthArbitrary = fc.integer({ min: 45, max: 200 });

function parseRequest(agent: SupportedAgent, request: AgentRequest, columnCount: number) {
  const simulatedAgent = new SimulatedAgent(
    { agent, directory: '/home/dev/api' },
    {
      homeDirectory: '/home/dev',
      getTime: () => 0,
      createUuid: randomUUID,
      appendFile: () => undefined,
      readPngFile: () => undefined,
    },
  );
  simulatedAgent.showPrompt(request);
  const screenText = simulatedAgent.render({ columnCount, rowCount: 100 }).join('\n');
  return parseAgentScreen(agent, screenText, '');
}

describe.each(['claude-code', 'codex'] as const)('%s', (agent) => {
  const mutatedScreenArbitrary = fc
    .tuple(fc.constantFrom(...SCREENS[agent]), fc.array(editArbitrary, { maxLength: 3 }))
    .map(([original, edits]) =>
      edits.reduce((text, [position, deletedCount, fragment]) => {
        const index = position % (text.length + 1);
        return text.slice(0, index) + fragment + text.slice(index + deletedCount);
      }, original),
    );

  test('reports a mutated screen as blocked only with a prompt that its last lines guard', () => {
    fc.assert(
      fc.property(mutatedScreenArbitrary, (screenText) => {
        const { prompt, promptControls, status } = parseAgentScreen(agent, screenText, '');

        expect(status === 'blocked').toBe(prompt !== undefined);
        if (!prompt) return;
        expect(`\n${normalizeScreen(screenText)}`.endsWith(`\n${promptControls?.guardBlock}`)).toBe(
          true,
        );
      }),
      MUTATION_RUN_OPTIONS,
    );
  });

  test('gives the approve role to no lasting option of a mutated screen', () => {
    fc.assert(
      fc.property(mutatedScreenArbitrary, (screenText) => {
        const options = parseAgentScreen(agent, screenText, '').prompt?.options ?? [];

        const approvals = options.filter(({ role }) => role === 'approve');
        expect(approvals.filter(({ label }) => /always|again|session|mode/i.test(label))).toEqual(
          [],
        );
      }),
      MUTATION_RUN_OPTIONS,
    );
  });

  test('never presents part of a command as the whole when the top of the screen is cut off', () => {
    for (const screenText of SCREENS[agent]) {
      const expectedPrompt = parseAgentScreen(agent, screenText, '').prompt;
      if (expectedPrompt?.subject !== 'command' || screenText.includes('$ ls')) continue;
      const lines = screenText.split('\n');
      for (const index of lines.keys()) {
        const { prompt } = parseAgentScreen(agent, lines.slice(index).join('\n'), '');

        if (!prompt || prompt.isDetailTruncated) continue;
        expect(prompt.detail?.split(/\s+/)).toEqual(expectedPrompt.detail?.split(/\s+/));
      }
    }
  });

  test('reads the same command and identity at any width', () => {
    fc.assert(
      fc.property(textArbitrary, widthArbitrary, (command, columnCount) => {
        const request: AgentRequest = { type: 'command', command, description: 'Run it' };

        const screen = parseRequest(agent, request, columnCount);

        expect(screen.prompt?.detail).toBe(command);
        expect(screen.promptIdentity).toBe(parseRequest(agent, request, 80).promptIdentity);
      }),
      RUN_OPTIONS,
    );
  });

  test('reads the same question and identity at any width', () => {
    const optionArbitrary = fc.record({ label: wordArbitrary, description: textArbitrary });
    const optionsArbitrary = fc.array(optionArbitrary, { minLength: 2, maxLength: 4 });
    fc.assert(
      fc.property(textArbitrary, optionsArbitrary, widthArbitrary, (text, options, columnCount) => {
        const request: AgentRequest = {
          type: 'questions',
          questions: [{ header: 'Choice', text, options }],
        };

        const screen = parseRequest(agent, request, columnCount);

        expect(screen.prompt?.text).toBe(text);
        expect(screen.prompt?.options.slice(0, options.length)).toMatchObject(options);
        expect(screen.promptIdentity).toBe(parseRequest(agent, request, 80).promptIdentity);
      }),
      RUN_OPTIONS,
    );
  });

  // A parser that is quadratic in the length of a line would not finish.
  test.each([' ', 'a', '─', ' to ', '(', 'the plan ', '1. ', '\n❯ 1. Yes', '\n '])(
    'parses a dialog that contains a megabyte of %j',
    (fragment) => {
      const filler = `${fragment.repeat(1_000_000 / fragment.length)}x`;
      const screenText = SCREENS[agent].find((text) => text.includes('1. Yes')) ?? '';

      for (const marker of ['?', '1. Yes', 'to cancel']) {
        const screen = parseAgentScreen(agent, screenText.replaceAll(marker, filler + marker), '');

        expect(['idle', 'working', 'blocked']).toContain(screen.status);
      }
    },
  );
});
