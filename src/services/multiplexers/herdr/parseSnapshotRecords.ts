import type { MultiplexerProblem, MultiplexerProblemCode } from '../../../types/session';
import { DEFAULT_SESSION_NAME, qualifyId } from './herdrIds';
import {
  findApiError,
  parseWithSchema,
  sessionListSchema,
  snapshotResponseSchema,
  type HerdrTree,
} from './herdrSchemas';
import { isSupportedVersion, MINIMUM_VERSION, parseVersion } from './herdrVersion';
import { FAILURE_MARKER, SCREEN_LINE_SEPARATOR } from './snapshotScript';

export interface HerdrSession {
  name: string;
  tree: HerdrTree;
}

export interface HerdrState {
  homeDirectory: string;
  /** The binary that the script selected. */
  binaryPath?: string;
  /** The running sessions whose tree is usable. */
  sessions: HerdrSession[];
  screensByPaneId: Map<string, string>;
  problems: MultiplexerProblem[];
}

const PROBLEM_CODES = new Map<string | undefined, MultiplexerProblemCode>([
  ['server_not_running', 'notRunning'],
  ['protocol_mismatch', 'protocolMismatch'],
]);

function splitFirstWord(text: string): [string, string] {
  const spaceIndex = text.indexOf(' ');
  return spaceIndex < 0 ? [text, ''] : [text.slice(0, spaceIndex), text.slice(spaceIndex + 1)];
}

function groupByFirstWord(lines: string[] = []): Map<string, string[]> {
  const groups = new Map<string, string[]>();
  for (const line of lines) {
    const [key, value] = splitFirstWord(line);
    const group = groups.get(key);
    if (group) group.push(value);
    else groups.set(key, [value]);
  }
  return groups;
}

/** Every fragment starts with a brace, so other lines are warnings from standard error. */
function joinFragments(lines: string[]): string {
  return lines.filter((line) => line.startsWith('{')).join('');
}

function diagnoseOutput(lines: string[]): MultiplexerProblem {
  if (!lines.includes(FAILURE_MARKER)) return { code: 'malformedOutput' };
  return { code: PROBLEM_CODES.get(findApiError(lines)?.code) ?? 'commandFailed' };
}

function checkVersion(version: string | undefined): MultiplexerProblem | undefined {
  if (version === undefined || isSupportedVersion(version)) return undefined;
  return { code: 'unsupportedVersion', versions: { installed: version, minimum: MINIMUM_VERSION } };
}

function parseTree(lines: string[]): { tree?: HerdrTree; problem?: MultiplexerProblem } {
  const tree = parseWithSchema(snapshotResponseSchema, joinFragments(lines))?.result.snapshot;
  if (!tree) return { problem: diagnoseOutput(lines) };
  const versionProblem = checkVersion(parseVersion(tree.version));
  return versionProblem ? { problem: versionProblem } : { tree };
}

/** A later record of a pane replaces an earlier one. */
function parseScreens(records: string[] = []): Map<string, string> {
  const screensByPaneId = new Map<string, string>();
  for (const record of records) {
    const [header, sessionName, localPaneId] = /^(\S+) (\S+) \d+ /.exec(record) ?? [];
    if (!header || !sessionName || !localPaneId) continue;
    const screenText = record.slice(header.length).replaceAll(SCREEN_LINE_SEPARATOR, '\n');
    screensByPaneId.set(qualifyId(sessionName, localPaneId), screenText);
  }
  return screensByPaneId;
}

/** Parses the records of `SNAPSHOT_FUNCTIONS`. Never throws: unusable output becomes a problem. */
export function parseSnapshotRecords(records: string[]): HerdrState {
  const groups = groupByFirstWord(records);
  const state: HerdrState = {
    homeDirectory: groups.get('home')?.[0] ?? '',
    binaryPath: groups.get('binary')?.[0],
    sessions: [],
    screensByPaneId: parseScreens(groups.get('screen')),
    problems: [],
  };

  const versionLines = groups.get('version') ?? [];
  const version = versionLines.map(parseVersion).find(Boolean);
  const versionProblem = version ? checkVersion(version) : diagnoseOutput(versionLines);
  if (versionProblem) return { ...state, problems: [versionProblem] };

  const treeLinesBySession = groupByFirstWord(groups.get('tree'));
  const sessionLines = groups.get('sessions') ?? [];
  if (!parseWithSchema(sessionListSchema, joinFragments(sessionLines))) {
    state.problems.push(diagnoseOutput(sessionLines));
  } else if (treeLinesBySession.size === 0) {
    state.problems.push({ code: 'notRunning' });
  }

  for (const [name, lines] of treeLinesBySession) {
    const { tree, problem } = parseTree(lines);
    if (tree) state.sessions.push({ name, tree });
    const isOnlyServer = name === DEFAULT_SESSION_NAME && treeLinesBySession.size === 1;
    if (problem) state.problems.push(isOnlyServer ? problem : { ...problem, serverName: name });
  }
  return state;
}
