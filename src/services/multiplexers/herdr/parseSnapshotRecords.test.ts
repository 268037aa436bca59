import fc from 'fast-check';

import {
  formatError,
  formatSnapshotResult,
  formatSuccess,
  type ModelPane,
} from '../../../../dev/herdr/herdrResponses';
import type { MultiplexerSnapshot } from '../Multiplexer';
import { buildSnapshot } from './buildSnapshot';
import { parseSnapshotRecords } from './parseSnapshotRecords';

const HEADER = ['home /home/dev', 'version herdr 0.9.5', 'sessions {"sessions":[]}'];
const PROPERTY_OPTIONS = { seed: 6, numRuns: 300 };

function createPane(fields: Partial<ModelPane> = {}): ModelPane {
  return {
    ...{ workspaceId: 'w1', workspaceLabel: 'shop', tabId: 'w1:t1', tabLabel: 'api' },
    ...{ paneId: 'w1:p1', terminalId: 'term_1', directory: '/home/dev/shop' },
    ...{ width: 80, height: 24, status: 'unknown', statusSequenceNumber: 0 },
    ...fields,
  };
}

function formatTree(panes: ModelPane[], { sessionName = 'default', version = '0.9.5' } = {}) {
  return `tree ${sessionName} ${formatSuccess(formatSnapshotResult(panes, version)).trim()}`;
}

function parseRecords(records: string[], previous?: MultiplexerSnapshot): MultiplexerSnapshot {
  return buildSnapshot(parseSnapshotRecords([...HEADER, ...records]), previous);
}

function parsePane(fields: Partial<ModelPane>) {
  return parseRecords([formatTree([createPane(fields)])]).panes[0];
}

describe('tree', () => {
  test('nests tabs in workspaces and describes an agent pane', () => {
    const agent = { agent: 'claude', status: 'blocked', agentSessionId: 'abc' } as const;
    const tree = formatTree([createPane({ ...agent, terminalTitle: '✳ Fix totals' })]);

    const { containers, panes } = parseRecords([tree, 'screen default w1:p1 4 one\x1f two\x1f']);

    expect(containers).toEqual([
      { id: 'default/w1', kind: 'herdr-workspace', name: 'shop', paneIds: [] },
      {
        id: 'default/w1:t1',
        kind: 'herdr-tab',
        name: 'api',
        parentId: 'default/w1',
        paneIds: ['default/w1:p1'],
      },
    ]);
    expect(panes).toMatchObject([
      {
        title: 'Fix totals',
        terminalTitle: '✳ Fix totals',
        locationLabel: 'shop › api',
        directory: '~/shop',
        agent: 'claude-code',
        reportedStatus: 'blocked',
        agentSessionId: 'abc',
        screenText: 'one\n two\n',
        active: true,
      },
    ]);
  });

  test.each([
    [{ label: 'api', terminalTitle: 'vim', agent: 'codex' }, 'api'],
    [{ terminalTitle: 'vim', agent: 'codex' }, 'vim'],
    [{ agent: 'codex' }, 'Codex'],
    [{ agent: 'gemini' }, 'gemini'],
    [{}, 'shop'],
    [{ directory: '/home/dev' }, '~'],
    [{ directory: '/' }, 'w1:p1'],
  ])('titles a pane with the fields %j as %s', (fields, expectedTitle) => {
    expect(parsePane(fields)?.title).toBe(expectedTitle);
  });

  test.each(['gemini', 'constructor'])('reports the agent %s as other, with its name', (agent) => {
    expect(parsePane({ agent })).toMatchObject({ agent: 'other', agentName: agent });
  });

  test.each([
    ['done', 'idle'],
    ['working', 'working'],
    ['unknown', undefined],
    ['thinking', undefined],
  ])('maps the status %s to %s', (status, expectedStatus) => {
    const tree = formatTree([createPane({ agent: 'codex' })]).replaceAll('unknown', status);

    expect(parseRecords([tree]).panes).toMatchObject([{ reportedStatus: expectedStatus }]);
  });

  test('ignores the session id of another agent', () => {
    const tree = formatTree([createPane({ agent: 'codex', agentSessionId: 'abc' })]);
    const staleTree = tree.replaceAll('{"agent":"codex","kind"', '{"agent":"claude","kind"');

    expect(parseRecords([staleTree]).panes).toMatchObject([{ agentSessionId: undefined }]);
  });

  test('adds the session name only to a workspace label that another session also has', () => {
    const docsPane = createPane({
      ...{ workspaceId: 'w2', workspaceLabel: 'docs', tabId: 'w2:t1', paneId: 'w2:p1' },
    });

    const { panes } = parseRecords([
      formatTree([createPane(), docsPane]),
      formatTree([createPane()], { sessionName: 'work' }),
    ]);

    expect(panes.map(({ locationLabel }) => locationLabel)).toEqual([
      'shop (default) › api',
      'docs › api',
      'shop (work) › api',
    ]);
  });

  test('keeps the identity of panes that did not change', () => {
    const tree = formatTree([createPane(), createPane({ paneId: 'w1:p2', agent: 'codex' })]);
    const previous = parseRecords([tree, 'screen default w1:p2 1 old']);

    const next = parseRecords(
      [tree, 'screen default w1:p2 1 old', 'screen default w1:p2 2 new'],
      previous,
    );

    expect(next.panes[0]).toBe(previous.panes[0]);
    expect(next.containers).toBe(previous.containers);
    expect(next.panes[1]?.screenText).toBe('new');
  });
});

describe('tolerance', () => {
  const TREE = formatTree([createPane(), createPane({ paneId: 'w1:p2', terminalId: 'term_2' })]);

  test.each([
    ['a new field', TREE.replaceAll('"focused"', '"pinned":{"by":[1]},"focused"'), 2],
    ['a null optional field', TREE.replaceAll('"revision"', '"label":null,"revision"'), 2],
    ['an invalid tab record', TREE.replace('"label":"api"', '"label":7'), 2],
    ['an invalid pane record', TREE.replace('"term_1"', 'null'), 1],
    ['a pane id that is an option', TREE.replaceAll('"w1:p2"', '"--clear"'), 1],
  ])('shows the valid panes despite %s', (_, tree, expectedPaneCount) => {
    const { containers, panes, problems } = parseRecords([tree]);

    expect(problems).toEqual([]);
    expect(panes).toHaveLength(expectedPaneCount);
    expect(containers[1]?.paneIds).toHaveLength(expectedPaneCount);
  });

  test('ignores a warning on standard error', () => {
    expect(parseRecords(['tree default warning: old config', TREE]).panes).toHaveLength(2);
  });

  test('reports a problem for every truncation of a tree', () => {
    const lengthArbitrary = fc.integer({ min: 'tree default'.length, max: TREE.length - 1 });
    fc.assert(
      fc.property(lengthArbitrary, (length) => {
        expect(parseRecords([TREE.slice(0, length)]).problems).toEqual([
          { code: 'malformedOutput' },
        ]);
      }),
      PROPERTY_OPTIONS,
    );
  });

  test('returns a consistent tree, and the other session, for any mutation', () => {
    const workTree = formatTree([createPane()], { sessionName: 'work' });
    const indexArbitrary = fc.integer({ min: 'tree default '.length, max: TREE.length });
    const insertionArbitrary = fc.oneof(fc.string({ maxLength: 2 }), fc.json());
    fc.assert(
      fc.property(indexArbitrary, fc.nat(3), insertionArbitrary, (index, length, insertion) => {
        const mutatedTree = TREE.slice(0, index) + insertion + TREE.slice(index + length);

        const { containers, panes } = parseRecords([mutatedTree, workTree]);

        const paneIds = panes.map(({ id }) => id);
        expect(paneIds).toContain('work/w1:p1');
        expect(containers.flatMap((container) => container.paneIds).sort()).toEqual(paneIds.sort());
      }),
      PROPERTY_OPTIONS,
    );
  });

  test('reports a problem for arbitrary output', () => {
    fc.assert(
      fc.property(fc.array(fc.string()), (records) => {
        expect(parseSnapshotRecords(records).problems).not.toEqual([]);
      }),
      PROPERTY_OPTIONS,
    );
  });
});

describe('problems', () => {
  test.each([
    [formatError('server_not_running', '').trim(), 'notRunning'],
    [formatError('protocol_mismatch', '').trim(), 'protocolMismatch'],
    [formatError('timeout', '').trim(), 'commandFailed'],
    ['Permission denied', 'commandFailed'],
  ])('maps the failure %s to %s', (output, code) => {
    const { problems } = parseRecords([`tree work ${output}`, 'tree work failed']);

    expect(problems).toEqual([{ code, serverName: 'work' }]);
  });

  test.each([
    ['0.7.5', ['unsupportedVersion']],
    ['0.8.2', []],
    ['0.10.0', []],
    ['1.0.0-preview.2027-01-04', []],
  ])('reports for a server of version %s the problems %j', (version, expectedCodes) => {
    const { problems } = parseRecords([formatTree([], { version })]);

    expect(problems.map(({ code }) => code)).toEqual(expectedCodes);
  });
});
