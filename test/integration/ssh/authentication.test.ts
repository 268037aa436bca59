import { inspect } from 'node:util';

import type { AuthContext, Prompt } from 'ssh2';

import { generateKeyPair } from '../../../src/services/keys/generateKeyPair';
import type { SshCredential } from '../../../src/types/host';
import { connectToInProcessServer } from './inProcessServer';
import { createTransport, startHost } from '../resources';

const PASSWORD = "pä55 wörd '世界'";
const PASSWORD_CREDENTIAL: SshCredential = { type: 'password', password: PASSWORD };
const WRONG_CREDENTIAL: SshCredential = { type: 'password', password: 'wrong-secret' };
const KEY_CREDENTIAL: SshCredential = { type: 'key', privateKey: generateKeyPair('').privateKey };
const PASSWORD_PROMPT: Prompt = { prompt: 'Password: ', echo: false };
const REFUSED = { code: 'authenticationRefused' };

function checkPassword(context: AuthContext): void {
  if (context.method === 'password' && context.password === PASSWORD) context.accept();
  else context.reject(['publickey', 'password', 'keyboard-interactive']);
}

/** Sends each list of prompts in turn, and accepts if the only answer is the password. */
function createPromptHandler(rounds: Prompt[][], answers: string[] = []) {
  return (context: AuthContext) => {
    if (context.method !== 'keyboard-interactive') return context.reject(['keyboard-interactive']);
    const sendRound = (index: number) => {
      const prompts = rounds[index];
      if (!prompts)
        return answers.join() === PASSWORD
          ? context.accept()
          : context.reject(['keyboard-interactive']);
      context.prompt(prompts, (response) => {
        // ssh2 passes an error if the client goes away.
        if (!Array.isArray(response)) return;
        answers.push(...response);
        sendRound(index + 1);
      });
    };
    sendRound(0);
  };
}

test('logs in with a password in one request', async () => {
  const { transport, attemptedMethods } = await connectToInProcessServer(checkPassword);

  await transport.authenticate(PASSWORD_CREDENTIAL);

  expect(attemptedMethods).toEqual(['password']);
});

test('offers a wrong password only once', async () => {
  const { transport, attemptedMethods } = await connectToInProcessServer(checkPassword);

  await expect(transport.authenticate(WRONG_CREDENTIAL)).rejects.toMatchObject(REFUSED);

  expect(attemptedMethods).toEqual(['password', 'none']);
});

test('keeps a wrong password out of the error', async () => {
  const { transport } = await connectToInProcessServer(checkPassword);

  const error: unknown = await transport.authenticate(WRONG_CREDENTIAL).catch((reason) => reason);

  expect(error).toMatchObject(REFUSED);
  expect(inspect(error)).not.toContain('wrong-secret');
});

test('answers a keyboard-interactive password prompt, and the empty request that PAM adds', async () => {
  const { transport } = await connectToInProcessServer(
    createPromptHandler([[PASSWORD_PROMPT], []]),
  );

  await expect(transport.authenticate(PASSWORD_CREDENTIAL)).resolves.toBeUndefined();
});

test('reports a wrong keyboard-interactive password as refused', async () => {
  const { transport } = await connectToInProcessServer(createPromptHandler([[PASSWORD_PROMPT]]));

  await expect(transport.authenticate(WRONG_CREDENTIAL)).rejects.toMatchObject(REFUSED);
});

test.each<[string, Prompt[][], string[]]>([
  ['a second prompt', [[PASSWORD_PROMPT], [{ prompt: 'Code: ', echo: false }]], [PASSWORD]],
  ['a prompt that echoes', [[{ prompt: 'Name: ', echo: true }]], []],
  ['two prompts at once', [[PASSWORD_PROMPT, { prompt: 'Code: ', echo: false }]], []],
])('does not answer %s with the password', async (_description, rounds, expectedAnswers) => {
  const answers: string[] = [];
  const { transport } = await connectToInProcessServer(createPromptHandler(rounds, answers));

  await expect(transport.authenticate(PASSWORD_CREDENTIAL)).rejects.toMatchObject(REFUSED);

  expect(answers).toEqual(expectedAnswers);
});

test('reports an expired password as refused', async () => {
  const { transport } = await connectToInProcessServer((context) => {
    if (context.method === 'password') context.requestChange('Expired', () => {});
  });

  await expect(transport.authenticate(PASSWORD_CREDENTIAL)).rejects.toMatchObject(REFUSED);
});

test.each([PASSWORD_CREDENTIAL, KEY_CREDENTIAL])(
  'logs in to a host that accepts only `none` when given a $type',
  async (credential) => {
    const { transport } = await connectToInProcessServer((context) =>
      context.method === 'none' ? context.accept() : context.reject([]),
    );

    await expect(transport.authenticate(credential)).resolves.toBeUndefined();
  },
);

test('logs in to sshd with a generated key', async () => {
  const fixture = await startHost();
  const { publicKey, privateKey } = generateKeyPair('phone');
  await fixture.authorizeKey(publicKey);
  const transport = createTransport();
  await transport.connect(fixture);

  await expect(transport.authenticate({ type: 'key', privateKey })).resolves.toBeUndefined();
});

test.each<[string, SshCredential, string[]]>([
  ['a password where sshd allows only keys', PASSWORD_CREDENTIAL, []],
  ['a failure at which sshd disconnects', KEY_CREDENTIAL, ['MaxAuthTries 1']],
  ['a stored key that is damaged', { type: 'key', privateKey: 'damaged' }, []],
])('reports %s as refused', async (_description, credential, configLines) => {
  const fixture = await startHost({ configLines });
  const transport = createTransport();
  await transport.connect(fixture);

  await expect(transport.authenticate(credential)).rejects.toMatchObject(REFUSED);
});
