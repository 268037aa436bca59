// `npm run dev`: serves the browser preview, with a bridge to real SSH hosts.
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createServer } from 'node:net';
import path from 'node:path';
import { parseArgs } from 'node:util';

import { startBridge } from './bridge/startBridge';
import { closeServer, findFreePort, LOOPBACK_ADDRESS } from './sshd/loopback';

const DEFAULT_PORT = 8081;

/** Together these stop the Expo CLI from making requests or advertising itself on the network. */
const EXPO_ENVIRONMENT = {
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
  EXPO_UNSTABLE_HEADLESS: '1',
  BROWSER: 'none',
};

async function isPortFree(port: number): Promise<boolean> {
  const server = createServer().listen(port, 'localhost');
  try {
    await once(server, 'listening');
  } catch {
    return false;
  }
  await closeServer(server);
  return true;
}

/** The bridge must know the page's origin, so Expo cannot be left to choose another port. */
async function choosePort(portText: string | undefined): Promise<number> {
  if (portText === undefined)
    return (await isPortFree(DEFAULT_PORT)) ? DEFAULT_PORT : findFreePort();
  const port = Number(portText);
  if (!Number.isInteger(port) || port < 1 || port > 65_535) {
    throw new RangeError(`--port must be in 1..65535, received ${portText}`);
  }
  if (!(await isPortFree(port))) throw new Error(`Port ${port} is not available`);
  return port;
}

async function startPreview(): Promise<void> {
  const { values } = parseArgs({
    options: { port: { type: 'string' }, 'allow-host': { type: 'string', multiple: true } },
  });
  const port = await choosePort(values.port);
  const bridge = await startBridge({
    allowedOrigins: ['localhost', LOOPBACK_ADDRESS, '[::1]'].map(
      (host) => `http://${host}:${port}`,
    ),
    allowedHosts: values['allow-host'] ?? [],
    onRefusal: (reason) => console.warn(`SSH bridge refused a connection: ${reason}`),
  });

  // Running the CLI's script with Node.js needs no shell, which Windows would need for `npx`.
  const expoArgs = ['start', 'dev', '--web', '--localhost', '--port', String(port)];
  const expo = spawn(process.execPath, [require.resolve('expo/bin/cli'), ...expoArgs], {
    cwd: path.dirname(__dirname),
    env: { ...process.env, ...EXPO_ENVIRONMENT, EXPO_PUBLIC_BRIDGE_URL: bridge.url },
    stdio: 'inherit',
  });
  for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP'] as const) {
    process.on(signal, () => expo.kill(signal));
  }
  console.log(`Beckon preview: http://localhost:${port}`);

  try {
    await once(expo, 'exit');
    process.exitCode = expo.exitCode ?? 1;
  } finally {
    await bridge.stop();
  }
}

startPreview().catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});
