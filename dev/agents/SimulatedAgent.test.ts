import { parseAgentScreen } from '../../src/services/agents/parseAgentScreen';
import type { PromptSubject, SupportedAgent } from '../../src/types/agent';
import { createUuid } from '../fakes/createUuid';
import type { AgentEvent, AgentRequest, Question } from './agentTypes';
import { encodeKey, PASTE_END, PASTE_START } from './InputDecoder';
import { SimulatedAgent } from './SimulatedAgent';

const IMAGE_PATH = '/tmp/image.png';
const COMMAND: AgentRequest = { type: 'command', command: 'npm test' };
const EDIT: AgentRequest = { type: 'edit', path: 'a.ts', oldText: 'one', newText: 'two' };
const QUESTION: Question = {
  header: 'Store',
  text: 'Which store?',
  options: [{ label: 'Redis', description: 'In memory' }, { label: 'Disk' }],
};
const SINGLE_CHOICE: AgentRequest = { type: 'questions', questions: [QUESTION] };
const MULTI_SELECT: AgentRequest = {
  type: 'questions',
  questions: [{ ...QUESTION, isMultiSelect: true }],
};
const PLAN: AgentRequest = { type: 'plan', plan: '1. Add a cache' };
const TRUST: AgentRequest = { type: 'trust' };

function formatPaste(text: string): string {
  return PASTE_START + text + PASTE_END;
}

function createAgent(kind: SupportedAgent, request?: AgentRequest): SimulatedAgent {
  const agent = new SimulatedAgent(
    { agent: kind, directory: '/home/dev/api' },
    {
      homeDirectory: '/home/dev',
      getTime: () => 0,
      createUuid,
      appendFile: () => {},
      readPngFile: (path) => (path === IMAGE_PATH ? 'AAAA' : undefined),
    },
  );
  if (request) agent.showPrompt(request);
  return agent;
}

/** Each input is a key name or the data of one write. Returns the events that they cause. */
function sendInputs(agent: SimulatedAgent, inputs: string[]): AgentEvent[] {
  const events: AgentEvent[] = [];
  agent.eventListeners.add((event) => events.push(event));
  inputs.forEach((input) => agent.write(encodeKey(input)));
  return events;
}

type InputCase = [
  behavior: string,
  request: AgentRequest | undefined,
  inputs: string[],
  expectedEvents: object[],
];

const CASES: Record<SupportedAgent, InputCase[]> = {
  'claude-code': [
    [
      'approves a command on Enter after a paste',
      COMMAND,
      [formatPaste('no'), 'Enter'],
      [{ type: 'approved' }],
    ],
    ['drops two digits that arrive together', SINGLE_CHOICE, ['12'], []],
    [
      'takes a digit as text in the amend field',
      COMMAND,
      ['Tab', '3', 'Enter'],
      [{ type: 'approved', text: '3' }],
    ],
    [
      'takes a digit as text in the free-text row',
      SINGLE_CHOICE,
      ['Down', 'Down', '1', 'Enter'],
      [{ answers: ['1'] }],
    ],
    ['grants all edits on Shift-Tab in an edit dialog', EDIT, ['ShiftTab'], [{ isLasting: true }]],
    [
      'submits a multi-select from its review',
      MULTI_SELECT,
      ['1', '2', 'Right', '1'],
      [{ answers: ['Redis, Disk'] }],
    ],
    [
      'rejects a plan with feedback',
      PLAN,
      ['Up', formatPaste('Shorter'), 'Enter'],
      [{ type: 'denied', text: 'Shorter' }],
    ],
    [
      'ignores digits and exits on Enter at folder trust',
      TRUST,
      ['2', 'Enter'],
      [{ type: 'denied' }, { type: 'exited' }],
    ],
    [
      'cycles the mode on Shift-Tab',
      undefined,
      ['ShiftTab', 'ShiftTab'],
      [{ mode: 'Edits' }, { mode: 'Plan' }],
    ],
  ],
  codex: [
    ['approves a command when "why" is typed', COMMAND, ['why'], [{ type: 'approved' }]],
    ['grants a lasting permission when "stop" is typed', COMMAND, ['stop'], [{ isLasting: true }]],
    [
      'takes a paste as a note on the first option',
      SINGLE_CHOICE,
      [formatPaste('x'), 'Enter'],
      [{ answers: ['Redis: x'] }],
    ],
    ['does not trust a folder on the digit alone', TRUST, ['1'], []],
    [
      'ignores a digit for an unfocused question',
      { type: 'asyncQuestion', question: QUESTION },
      ['1', 'ShiftLeft', '2'],
      [{ answers: ['Disk'] }],
    ],
    [
      'attaches a path that is pasted alone',
      undefined,
      [formatPaste(IMAGE_PATH), formatPaste('Look'), 'Enter'],
      [{ text: 'Look', imagePaths: [IMAGE_PATH] }],
    ],
    [
      'leaves a path in a sentence as text',
      undefined,
      [formatPaste(`See ${IMAGE_PATH}`), 'Enter'],
      [{ imagePaths: [] }],
    ],
    [
      'runs a shell command for a leading !',
      undefined,
      [formatPaste('!ls'), 'Enter'],
      [{ type: 'shellCommand' }],
    ],
    ['loses Enter after a final @word', undefined, [formatPaste('See @src'), 'Enter'], []],
  ],
};

describe.each(['claude-code', 'codex'] as const)('%s', (kind) => {
  test.each(CASES[kind])('%s', (_behavior, request, inputs, expectedEvents) => {
    expect(sendInputs(createAgent(kind, request), inputs)).toMatchObject(expectedEvents);
  });

  test.each<[PromptSubject, AgentRequest]>([
    ['command', COMMAND],
    ['edit', EDIT],
    ['create', { type: 'create', path: 'a.ts', content: 'one' }],
    [
      'tool',
      { type: 'tool', serverName: 'tracker', toolName: 'create_ticket', input: { title: 'Slow' } },
    ],
    ['question', SINGLE_CHOICE],
    ['question', { type: 'questions', questions: [QUESTION, { ...QUESTION, header: 'Cache' }] }],
    ['plan', PLAN],
    ['trust', TRUST],
  ])(
    'draws a %s prompt that the app reads as the same prompt at every width',
    (expectedSubject, request) => {
      const agent = createAgent(kind, request);

      const screens = Array.from({ length: 100 }, (_, index) => {
        const rows = agent.render({ columnCount: 45 + index, rowCount: 40 });
        return parseAgentScreen(kind, rows.join('\n'), agent.getTitle() ?? '');
      });

      expect(new Set(screens.map((screen) => screen.prompt?.subject))).toEqual(
        new Set([expectedSubject]),
      );
      expect(new Set(screens.map((screen) => screen.promptIdentity)).size).toBe(1);
    },
  );

  test('draws a model menu that the app reads as a menu and not as a prompt', () => {
    const agent = createAgent(kind);

    sendInputs(agent, ['/model', 'Enter']);

    const screenText = agent.render({ columnCount: 80, rowCount: 40 }).join('\n');
    expect(parseAgentScreen(kind, screenText, '')).toMatchObject({
      status: 'idle',
      isMenuOpen: true,
    });
  });

  test('starts another transcript after /clear', () => {
    const agent = createAgent(kind);
    const firstPath = agent.profile.getTranscriptPath(agent.state);

    sendInputs(agent, ['/clear', 'Enter']);

    expect(agent.profile.getTranscriptPath(agent.state)).not.toBe(firstPath);
  });
});
