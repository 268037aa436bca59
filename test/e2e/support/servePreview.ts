import { existsSync } from 'node:fs';
import { createServer } from 'node:http';
import path from 'node:path';

import sirv from 'sirv';

import { closeServer, listenOnLoopback, LOOPBACK_ADDRESS } from '../../../dev/sshd/loopback';

const EXPORT_DIRECTORY = path.resolve(__dirname, '../../../build/preview');

/** Serves the exported preview and sets `PREVIEW_URL`, unless that is set. Returns the teardown. */
export default async function servePreview(): Promise<(() => Promise<void>) | undefined> {
  if (process.env.PREVIEW_URL) return undefined;
  if (!existsSync(EXPORT_DIRECTORY)) {
    throw new Error(`${EXPORT_DIRECTORY} is missing; run npm run export:preview`);
  }
  const server = createServer(sirv(EXPORT_DIRECTORY));
  process.env.PREVIEW_URL = `http://${LOOPBACK_ADDRESS}:${await listenOnLoopback(server)}`;
  return () => closeServer(server);
}
