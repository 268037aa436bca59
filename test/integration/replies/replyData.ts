import type { AgentEvent, AgentRequest, Question } from '../../../dev/agents/agentTypes';
import type { SupportedAgent } from '../../../src/types/agent';
import type { ImageAttachment, ReplyRejectionReason } from '../../../src/types/reply';

export const AGENTS: SupportedAgent[] = ['claude-code', 'codex'];

export const SENT = { status: 'sent' };

export const TEST_REQUEST: AgentRequest = { type: 'command', command: 'npm test' };

export const DATABASE_QUESTION: Question = {
  header: 'Database',
  text: 'Which database should the API use?',
  options: [{ label: 'PostgreSQL' }, { label: 'SQLite' }, { label: 'MongoDB' }],
};

const ONE_PIXEL_PNG =
  'iVBORw0KGgoAAAANSUhEUgAAAAEAAAABCAYAAAAfFcSJAAAADUlEQVR42mP8z8DwHwAFBQIAX8jx0gAAAABJRU5ErkJggg==';

export function createImage(name: string): ImageAttachment {
  return { previewUri: `file:///${name}.png`, pngBytes: Buffer.from(ONE_PIXEL_PNG, 'base64') };
}

export function createRejection(reason: ReplyRejectionReason) {
  return { status: 'rejected', reason };
}

export function listImagePaths(event: AgentEvent | undefined): string[] {
  return event?.type === 'message' ? event.imagePaths : [];
}
