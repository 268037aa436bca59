import { randomUUID } from 'node:crypto';
import { appendFileSync, closeSync, existsSync, mkdirSync, openSync, readFileSync } from 'node:fs';
import { dirname } from 'node:path';

import type { AgentEnvironment } from './Conversation';
import { encodePngFile } from './encodePngFile';

/** Codex keeps its current transcript open, which links the file to its process. */
export function createNodeEnvironment(
  homeDirectory: string,
  shouldKeepFileOpen: boolean,
): AgentEnvironment {
  let openFile: { path: string; descriptor: number } | undefined;
  return {
    homeDirectory,
    getTime: Date.now,
    createUuid: () => randomUUID(),
    readPngFile: (path) => encodePngFile(existsSync(path) ? readFileSync(path) : undefined),
    appendFile(path, text) {
      mkdirSync(dirname(path), { recursive: true });
      appendFileSync(path, text);
      if (!shouldKeepFileOpen || openFile?.path === path) return;
      if (openFile) closeSync(openFile.descriptor);
      openFile = { path, descriptor: openSync(path, 'a') };
    },
  };
}
