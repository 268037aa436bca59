import { mkdtemp, readFile, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { runProgram } from '../../../dev/sshd/programs';
import { generateKeyPair } from '../../../src/services/keys/generateKeyPair';
import { parsePrivateKey } from '../../../src/services/keys/parsePrivateKey';

const PASSPHRASE = 'pässphrase 世界';
/** One bcrypt round keeps the tests quick. */
const ENCRYPTION_ARGS = ['-N', PASSPHRASE, '-a', '1'];

let keyPath: string;

beforeEach(async () => {
  keyPath = path.join(await mkdtemp(path.join(tmpdir(), 'beckon-key-')), 'key');
});

afterEach(() => rm(path.dirname(keyPath), { recursive: true }));

/** Returns the private key. Later options override the defaults. */
async function generateKeyFile(...args: string[]): Promise<string> {
  const defaultArgs = ['-q', '-t', 'ed25519', '-N', '', '-C', 'dev@laptop', '-f', keyPath];
  await runProgram('ssh-keygen', [...defaultArgs, ...args]);
  return readFile(keyPath, 'utf8');
}

async function readPublicFields() {
  return {
    publicKey: (await readFile(`${keyPath}.pub`, 'utf8')).trim(),
    fingerprint: (await runProgram('ssh-keygen', ['-lf', keyPath])).split(' ')[1],
  };
}

test('reads a plain key with the public key and fingerprint of ssh-keygen', async () => {
  const keyPair = await parsePrivateKey(await generateKeyFile());

  expect(keyPair).toMatchObject({ ...(await readPublicFields()), comment: 'dev@laptop' });
});

test('reads a key that ssh-keygen encrypted with its defaults', async () => {
  const keyPair = await parsePrivateKey(await generateKeyFile('-N', PASSPHRASE), PASSPHRASE);

  expect(keyPair).toMatchObject(await readPublicFields());
});

describe.each(['aes128-ctr', 'aes256-ctr', 'aes256-cbc', 'aes256-gcm@openssh.com'])(
  'a key encrypted with %s',
  (cipher) => {
    test('is read with its passphrase', async () => {
      const text = await generateKeyFile(...ENCRYPTION_ARGS, '-Z', cipher);

      expect(await parsePrivateKey(text, PASSPHRASE)).toMatchObject(await readPublicFields());
    });

    test('tells a missing passphrase from a wrong one', async () => {
      const text = await generateKeyFile(...ENCRYPTION_ARGS, '-Z', cipher);

      await expect(parsePrivateKey(text)).rejects.toMatchObject({ code: 'passphraseRequired' });
      await expect(parsePrivateKey(text, 'wrong')).rejects.toMatchObject({
        code: 'wrongPassphrase',
      });
    });
  },
);

test.each([
  [['-t', 'rsa', '-b', '2048'], 'unsupportedKeyType'],
  [['-t', 'rsa', '-b', '2048', '-m', 'PEM'], 'unsupportedKeyType'],
  [['-t', 'ecdsa'], 'unsupportedKeyType'],
  [['-Z', 'chacha20-poly1305@openssh.com'], 'unsupportedCipher'],
  [['-Z', '3des-cbc'], 'unsupportedCipher'],
  [['-a', '257'], 'unsupportedCipher'],
])('refuses a key made with %j as %s before asking for its passphrase', async (args, code) => {
  const text = await generateKeyFile(...ENCRYPTION_ARGS, ...args);

  await expect(parsePrivateKey(text)).rejects.toMatchObject({ code });
});

test('recognizes a public key in the form of RFC 4716', async () => {
  await generateKeyFile();
  const text = await runProgram('ssh-keygen', ['-e', '-f', keyPath]);

  await expect(parsePrivateKey(text)).rejects.toMatchObject({ code: 'publicKey' });
});

test.each([0, 1, 2, 3, 4, 5, 6, 7])(
  'ssh-keygen reads a generated key whose comment has %i characters',
  async (length) => {
    const { privateKey, publicKey, fingerprint } = generateKeyPair('x'.repeat(length));
    await writeFile(keyPath, privateKey, { mode: 0o600 });

    await writeFile(`${keyPath}.pub`, await runProgram('ssh-keygen', ['-y', '-f', keyPath]));

    expect(await readPublicFields()).toEqual({ publicKey, fingerprint });
  },
);
