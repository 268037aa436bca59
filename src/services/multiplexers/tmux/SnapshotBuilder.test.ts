import fc from 'fast-check';
import { PANE_FIELDS, type PaneRow } from './recordFormat';
import { SnapshotBuilder } from './SnapshotBuilder';

const SERVER_RECORD = 'server\tdefault\t100-200\t/home/dev\n';

function formatPaneRecord(overrides: Partial<PaneRow> = {}): string {
  const row: Partial<PaneRow> = {
    sessionId: '$0',
    sessionName: 'work',
    windowId: '@0',
    windowIndex: '0',
    windowName: 'api',
    paneId: '%0',
    paneIndex: '0',
    command: 'zsh',
    path: '/home/dev/api',
    ...overrides,
  };
  const values = PANE_FIELDS.map((field) => row[field] ?? '');
  return `${['pane', `${row.sessionId}.${row.paneId}`, ...values].join('\t')}\n`;
}

function createBuilder(...records: string[]): SnapshotBuilder {
  const builder = new SnapshotBuilder();
  builder.applyRecords(records.join(''));
  return builder;
}

function buildPanes(...records: string[]) {
  return createBuilder(SERVER_RECORD, ...records).buildSnapshot().panes;
}

describe('titles', () => {
  test.each<[Partial<PaneRow>, string]>([
    [{ label: 'api', title: 'Fix the build' }, 'api'],
    [{ title: '✳ Fix the build' }, 'Fix the build'],
    [{ title: '⠹ Fix the build | api' }, 'Fix the build'],
    [{ title: '◐ Fix the build' }, 'Fix the build'],
    [{ title: '[ ! ] Action Required | Fix the build' }, 'Fix the build'],
    [{ title: '[ . ] Action Required', command: 'codex' }, 'Codex'],
    [{ command: '2.1.293' }, 'Claude Code'],
    [{ command: 'htop' }, 'htop'],
  ])('shows %j as %j', (row, expectedTitle) => {
    expect(buildPanes(formatPaneRecord(row))[0]?.title).toBe(expectedTitle);
  });
});

describe('agents', () => {
  const NODE_PANE = formatPaneRecord({ command: 'node' });
  const CLAUDE_PANE = formatPaneRecord({ command: 'claude' });

  test('takes the older process when one agent runs another', () => {
    const [pane] = buildPanes(
      NODE_PANE,
      'process\t%0:900\tclaude\t{"sessionId":"tool"}\n',
      'process\t%0:80\tnode /usr/bin/codex\t\n',
    );

    expect(pane?.agent).toBe('codex');
    expect(pane?.agentSessionId).toBeUndefined();
  });

  test('drops the screen of a process that only mentions an agent', () => {
    const [pane] = buildPanes(
      NODE_PANE,
      'process\t%0:80\tvim claude.md\t\n',
      'screen\t%0\t❯ 1. Yes\r\n',
    );

    expect(pane).toMatchObject({ agent: 'none', screenText: '' });
  });

  test.each([
    ['{"sessionId":"a-1","status":"waiting"}', 'a-1', 'blocked'],
    ['{"sessionId":"a-1","status":"busy"}', 'a-1', 'working'],
    ['{"sessionId":"a-1","status":"compacting"}', 'a-1', undefined],
    ['{"sessionId":"../../etc","status":"idle"}', undefined, 'idle'],
    ['{"sessionId":"a-1","sta', undefined, undefined],
    ['null', undefined, undefined],
  ])('reads the state file %s', (json, expectedSessionId, expectedStatus) => {
    const [pane] = buildPanes(CLAUDE_PANE, `process\t%0:80\tclaude\t${json}\n`);

    expect([pane?.agentSessionId, pane?.reportedStatus]).toEqual([
      expectedSessionId,
      expectedStatus,
    ]);
  });

  test('keeps the last complete state while the file is half-written', () => {
    const builder = createBuilder(CLAUDE_PANE, 'process\t%0:80\tclaude\t{"sessionId":"a-1"}\n');

    builder.applyRecords('process\t%0:80\tclaude\t{"sess\n');

    expect(builder.buildSnapshot().panes[0]?.agentSessionId).toBe('a-1');
  });
});

test('orders panes by session name, then by window and pane index', () => {
  const panes = buildPanes(
    formatPaneRecord({ paneId: '%1', windowId: '@1', windowIndex: '10' }),
    formatPaneRecord({ paneId: '%2', windowIndex: '9', paneIndex: '1' }),
    formatPaneRecord({ paneId: '%3', windowIndex: '9' }),
    formatPaneRecord({ paneId: '%4', sessionId: '$1', sessionName: 'blog', windowId: '@2' }),
  );

  expect(panes.map(({ id }) => id)).toEqual(['%4', '%3', '%2', '%1']);
});

describe('versions', () => {
  test.each(['3.2a', '3.10', 'next-3.7', 'master'])('lists the panes of tmux %s', (version) => {
    expect(buildPanes(`version\ttmux\t${version}\n`, formatPaneRecord())).toHaveLength(1);
  });

  test('reports a release before 3.2 as unsupported', () => {
    const builder = createBuilder('version\ttmux\t3.1c\n', SERVER_RECORD, formatPaneRecord());

    expect(builder.buildSnapshot()).toMatchObject({
      panes: [],
      problems: [{ code: 'unsupportedVersion', versions: { installed: '3.1c', minimum: '3.2' } }],
    });
  });

  test.each([
    ['3.4', '$HOME \\$1'],
    ['3.5a', '\\$HOME \\$1'],
  ])('shows an escaped dollar sign from tmux %s as %j', (version, expectedTitle) => {
    const paneRecord = formatPaneRecord({ label: '\\$HOME \\$1' });

    expect(buildPanes(`version\ttmux\t${version}\n`, paneRecord)[0]?.title).toBe(expectedTitle);
  });
});

describe('problems', () => {
  test.each([
    ['error\ttmux\tno server running on /tmp/tmux-501/default\n', 'notRunning'],
    ['error\ttmux\terror connecting to /tmp/x (No such file or directory)\n', 'notRunning'],
    ['error\ttmux\terror connecting to /tmp/x (Permission denied)\n', 'commandFailed'],
    ['error\ttmux\tserver exited unexpectedly\n', 'commandFailed'],
    ['', 'malformedOutput'],
  ])('reports %j as %s', (output, expectedCode) => {
    expect(createBuilder(output).buildSnapshot()).toEqual({
      containers: [],
      panes: [],
      problems: [{ code: expectedCode }],
    });
  });

  test('reports a malformed pane record and keeps the others', () => {
    const builder = createBuilder(
      SERVER_RECORD,
      formatPaneRecord({ paneId: '%1 ; kill-server' }),
      formatPaneRecord({ paneId: '%2' }),
    );

    expect(builder.buildSnapshot()).toMatchObject({
      panes: [{ id: '%2' }],
      problems: [{ code: 'malformedOutput' }],
    });
  });
});

describe('damaged output', () => {
  const INTACT_RECORD = formatPaneRecord({ sessionId: '$7', windowId: '@77', paneId: '%777' });
  const OUTPUT = [
    SERVER_RECORD,
    formatPaneRecord({ command: 'claude', title: '✳ Task', replyToken: 'abc' }),
    formatPaneRecord({ paneId: '%1', paneIndex: '1' }),
    'process\t%0:80\tclaude\t{"sessionId":"a-1","status":"busy"}\n',
    'screen\t%0\tfirst\rsecond\r\n',
  ].join('');

  test('never yields part of a screen or token from truncated output', () => {
    for (let length = 0; length <= OUTPUT.length; length += 1) {
      const [pane] = createBuilder(OUTPUT.slice(0, length)).buildSnapshot().panes;

      expect([undefined, '', 'first\nsecond\n']).toContain(pane?.screenText);
      expect([undefined, 'abc']).toContain(pane?.replyToken);
    }
  });

  test('yields a consistent tree that has the intact pane, however other records are mutated', () => {
    const insertion = fc.oneof(
      fc.string({ unit: 'binary' }),
      fc.constantFrom('\t', '\n', '\r', '\nremove\t', '\n__proto__\t', '\nremove\tconstructor\t'),
    );
    const mutations = fc.array(fc.tuple(fc.nat(OUTPUT.length), fc.nat(20), insertion));
    fc.assert(
      fc.property(mutations, (edits) => {
        const mutatedOutput = edits.reduce(
          (text, [index, count, inserted]) =>
            text.slice(0, index) + inserted + text.slice(index + count),
          OUTPUT,
        );

        const snapshot = createBuilder(mutatedOutput, '\n', INTACT_RECORD).buildSnapshot();

        const paneIds = snapshot.panes.map(({ id }) => id);
        expect(paneIds).toContain('%777');
        expect(paneIds.join('')).toMatch(/^(%\d+)+$/);
        expect(new Set(snapshot.containers.flatMap((container) => container.paneIds))).toEqual(
          new Set(paneIds),
        );
      }),
      { seed: 1, numRuns: 500 },
    );
  });
});
