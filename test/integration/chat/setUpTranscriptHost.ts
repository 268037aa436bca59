import { randomUUID } from 'node:crypto';
import { writeFileSync } from 'node:fs';
import { join } from 'node:path';

import { type SshdFixture, startSshdFixture } from '../../../dev/sshd/startSshdFixture';
import { TranscriptReader } from '../../../src/services/chat/TranscriptReader';
import type { SshTransport } from '../../../src/services/ssh/SshTransport';
import type { SupportedAgent } from '../../../src/types/agent';
import type { ChatContent, TranscriptContent } from '../../../src/types/chat';
import { waitUntil } from '../../support/waitUntil';
import { addCleanup, openTransport } from '../resources';

export function listTexts(content: ChatContent | undefined): string[] {
  return content?.kind === 'transcript' ? content.messages.map(({ text }) => text) : [];
}

/** Registers the hooks that give a test file one sshd, and each test its own connections. */
export function setUpTranscriptHost() {
  let fixture: SshdFixture;
  beforeAll(async () => {
    fixture = await startSshdFixture();
  });
  afterAll(() => fixture.stop());

  const connect = (port?: number) => openTransport(fixture, port);

  async function openTranscript(
    text: string,
    options: { agent?: SupportedAgent; transport?: SshTransport } = {},
  ) {
    const path = join(fixture.homeDirectory, `it's a $file ${randomUUID()}.jsonl`);
    writeFileSync(path, text);
    let content: ChatContent | undefined;
    const reader = new TranscriptReader(
      { agent: options.agent ?? 'claude-code', path },
      (update) => {
        content = update;
      },
    );
    reader.setTransport(options.transport ?? (await connect()));
    addCleanup(() => reader.setTransport(undefined));

    const waitForContent = (predicate: (content: TranscriptContent) => unknown = () => true) =>
      waitUntil(
        () => content?.kind === 'transcript' && predicate(content) && content,
      ) as Promise<TranscriptContent>;
    const waitForText = (lastText: string) =>
      waitForContent((update) => listTexts(update).at(-1) === lastText);
    const readAllPages = async () => {
      while ((await waitForContent()).olderMessages !== 'none') await reader.loadOlderMessages();
      return waitForContent();
    };
    await waitForContent(({ olderMessages }) => olderMessages !== 'loading');
    return { path, reader, waitForContent, waitForText, readAllPages };
  }

  return { getFixture: () => fixture, connect, openTranscript };
}
