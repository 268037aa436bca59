import type { SimulatedAgent } from '../SimulatedAgent';
import { CLAUDE_CODE_VERSION } from './claudeCodeRecords';

const FILE_STATUSES = { idle: 'idle', working: 'busy', blocked: 'waiting' };

export function getSessionFilePath(homeDirectory: string, processId: number): string {
  return `${homeDirectory}/.claude/sessions/${processId}.json`;
}

/** Returns the content of `sessions/<pid>.json`, or undefined while Claude Code has no such file. */
export function createSessionFile(agent: SimulatedAgent, processId: number, updatedAt: number) {
  const status = agent.getStatus();
  const request = agent.getOpenRequest();
  if (agent.kind !== 'claude-code' || status === 'exited' || request?.type === 'trust')
    return undefined;
  return {
    pid: processId,
    sessionId: agent.state.sessionId,
    cwd: agent.state.directory,
    startedAt: agent.state.sessionStartedAt,
    version: CLAUDE_CODE_VERSION,
    kind: 'interactive',
    entrypoint: 'cli',
    status: FILE_STATUSES[status],
    waitingFor: request && (request.type === 'questions' ? 'input needed' : 'permission prompt'),
    updatedAt,
    statusUpdatedAt: updatedAt,
  };
}
