import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';

import { LOOPBACK_ADDRESS } from '../sshd/loopback';
import type { SshdFixture } from '../sshd/startSshdFixture';
import type { ModelServer } from './startModelServer';

const CODEX_SCRIPT_PATH = path.resolve(__dirname, '../../node_modules/@openai/codex/bin/codex.js');

export interface CodexOptions {
  args: string[];
  columnCount: number;
}

interface CodexPane {
  paneId: string;
  directory: string;
}

function formatConfig(modelServer: ModelServer): string {
  return `model_provider = "scripted"
check_for_update_on_startup = false
sandbox_mode = "read-only"
approval_policy = "on-request"

[model_providers.scripted]
name = "scripted"
base_url = "${modelServer.url}/v1"
env_key = "SCRIPTED_API_KEY"
wire_api = "responses"

[analytics]
enabled = false

[feedback]
enabled = false
`;
}

/**
 * Starts the real Codex in a new project of the fixture's tmux, where it first asks for trust.
 * Stopping the fixture ends Codex and its daemon.
 */
export async function startCodex(
  fixture: SshdFixture,
  modelServer: ModelServer,
  { args, columnCount }: CodexOptions,
): Promise<CodexPane> {
  const directory = path.join(fixture.homeDirectory, 'api');
  const codexHome = path.join(fixture.homeDirectory, '.codex');
  const daemonDirectory = path.join(codexHome, 'app-server-daemon');
  await mkdir(path.join(directory, '.git'), { recursive: true });
  await writeFile(path.join(directory, '.git/HEAD'), 'ref: refs/heads/main\n');
  await mkdir(daemonDirectory, { recursive: true });
  await writeFile(path.join(codexHome, 'config.toml'), formatConfig(modelServer));
  await writeFile(
    path.join(daemonDirectory, 'settings.json'),
    JSON.stringify({ updater: { autoUpdateEnabled: false } }),
  );

  const environment = [
    'LANG=C.UTF-8',
    'SCRIPTED_API_KEY=unused',
    // Any other request ends at the model server, so none leaves the machine.
    `ALL_PROXY=${modelServer.url}`,
    `HTTPS_PROXY=${modelServer.url}`,
    `NO_PROXY=${LOOPBACK_ADDRESS}`,
  ];
  const paneId = await fixture.runTmux(
    ...['new-session', '-d', '-P', '-F', '#{pane_id}', '-s', 'api', '-n', 'codex'],
    ...['-x', String(columnCount), '-y', '40', '-c', directory],
    ...['env', ...environment, process.execPath, CODEX_SCRIPT_PATH, ...args],
  );
  return { paneId: paneId.trim(), directory };
}
