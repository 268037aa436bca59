import { once } from 'node:events';
import { existsSync, mkdirSync, writeFileSync } from 'node:fs';
import { createServer, type Socket } from 'node:net';
import { join } from 'node:path';

import { buildSync } from 'esbuild';

import { createNonce } from '../../src/services/common/createNonce';
import { AgentController } from './AgentController';
import type { AgentRequest } from './agentTypes';
import type { ProgramOptions } from './controlProtocol';
import type { AgentOptions } from './SimulatedAgent';

const START_TIMEOUT_MS = 60_000;

// Job control makes the agent the terminal's foreground process, and leaves a shell when it exits.
const LAUNCH_SCRIPT = 'set -m; "$@"; exec sh';

export interface ScriptedAgentOptions extends Omit<AgentOptions, 'directory'> {
  /** Created if it is missing. The default is `api` in the home directory. */
  directory?: string;
  /** A prompt to show from the start. */
  request?: AgentRequest;
  /** If set, the agent ends its turn this long after each answer or message. */
  replyDelayMs?: number;
}

let programSource: string | undefined;

function installProgram(homeDirectory: string): string {
  const programPath = join(homeDirectory, '.scripted-agent.cjs');
  if (existsSync(programPath)) return programPath;
  programSource ??= buildSync({
    entryPoints: [join(__dirname, 'scriptedAgentProgram.ts')],
    bundle: true,
    platform: 'node',
    write: false,
  })
    .outputFiles.map((file) => file.text)
    .join('');
  writeFileSync(programPath, programSource);
  return programPath;
}

/** Run `commandLine` in a terminal, in `directory`, and then call `waitForStart`. */
export async function prepareScriptedAgent(
  { homeDirectory }: { homeDirectory: string },
  {
    agent,
    title,
    mode,
    request,
    replyDelayMs,
    directory = join(homeDirectory, 'api'),
  }: ScriptedAgentOptions,
) {
  const controlSocketPath = join(homeDirectory, `.${createNonce()}`);
  const programOptions: ProgramOptions = {
    agent,
    title,
    mode,
    directory,
    homeDirectory,
    controlSocketPath,
    replyDelayMs,
  };
  mkdirSync(directory, { recursive: true });
  const programPath = installProgram(homeDirectory);
  const server = createServer().listen(controlSocketPath).unref();
  await once(server, 'listening');
  const connectionPromise = new Promise<Socket>((resolve) => server.once('connection', resolve));

  async function waitForStart(): Promise<AgentController> {
    const socket = await new Promise<Socket>((resolve, reject) => {
      const error = new Error(`The scripted agent did not start within ${START_TIMEOUT_MS} ms`);
      const timer = setTimeout(() => reject(error), START_TIMEOUT_MS);
      void connectionPromise.then(resolve).finally(() => clearTimeout(timer));
    }).finally(() => server.close());
    const controller = new AgentController(socket);
    await (request ? controller.showPrompt(request) : controller.readState());
    return controller;
  }

  const commandLine = [
    'sh',
    '-c',
    LAUNCH_SCRIPT,
    'sh',
    process.execPath,
    programPath,
    JSON.stringify(programOptions),
  ];
  return { commandLine, directory, waitForStart };
}
