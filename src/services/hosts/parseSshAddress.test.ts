import fc from 'fast-check';

import { formatHostAddress } from './formatHostAddress';
import { parseSshAddress } from './parseSshAddress';

const PROPERTY_OPTIONS = { seed: 22, numRuns: 500 };
const DEV_AT_BOX = { username: 'dev', hostname: 'box' };
const DEV_AT_BOX_2222 = { ...DEV_AT_BOX, port: '2222' };

test.each([
  ['box', { hostname: 'box' }],
  ['box:2222', { hostname: 'box', port: '2222' }],
  ['dev@box', DEV_AT_BOX],
  ['dev@box:2222', DEV_AT_BOX_2222],
  ['dev@box:70000', { ...DEV_AT_BOX, port: '70000' }],
  ['dev@box:~/projects', DEV_AT_BOX],
  ['dev@corp.example@box', { username: 'dev@corp.example', hostname: 'box' }],
  ['ssh://dev@box', DEV_AT_BOX],
  ['SSH://dev@box:2222/srv/app', DEV_AT_BOX_2222],
  ['ssh://dev%40corp@box', { username: 'dev@corp', hostname: 'box' }],
  ['ssh://dev:hunter2@box', DEV_AT_BOX],
  ['fd00::12', { hostname: 'fd00::12' }],
  ['[fd00::12]', { hostname: 'fd00::12' }],
  ['dev@[::1]:2222', { ...DEV_AT_BOX_2222, hostname: '::1' }],
  ['dev@fe80::1%en0', { ...DEV_AT_BOX, hostname: 'fe80::1%en0' }],
  ['ssh -p 2222 dev@box', DEV_AT_BOX_2222],
  ['ssh dev@box -p2222', DEV_AT_BOX_2222],
  ['Ssh -Atp 2222 -l dev box', DEV_AT_BOX_2222],
  ['ssh -o Port=2222 -o "User dev" box', DEV_AT_BOX_2222],
  ['ssh -i "~/My Keys/id" -L 80:localhost:80 dev@box', DEV_AT_BOX],
  ['ssh -i “~/My Keys/id” dev@box', DEV_AT_BOX],
  ['ssh -t dev@box tmux attach -p 9', DEV_AT_BOX],
  ['$ ssh -p 2222 \\\r\n  dev@box\r\n', DEV_AT_BOX_2222],
  ['`ssh dev@box`', DEV_AT_BOX],
  ['\uFEFF \u202Adev@box\u202C\u00A0', DEV_AT_BOX],
])('parses %j', (text, expectedAddress) => {
  expect(parseSshAddress(text)).toEqual(expectedAddress);
});

test.each([
  '',
  'dev@',
  'my work box',
  'ssh -p 2222',
  'https://box',
  '[fd00::12',
  'ssh -J bastion dev@box',
  'ssh -o ProxyJump=bastion dev@box',
  'a'.repeat(1_000_000),
])('finds no address in case %#', (text) => {
  expect(parseSshAddress(text)).toBeUndefined();
});

const hostArbitrary = fc.record({
  username: fc.stringMatching(/^[a-z_][\w.-]{0,15}$/),
  hostname: fc.oneof(fc.domain(), fc.ipV4(), fc.ipV6()),
  port: fc.integer({ min: 1, max: 65_535 }),
});

const spellingArbitrary = hostArbitrary.chain((host) => {
  const { username, hostname, port } = host;
  const text = fc.constantFrom(
    formatHostAddress(host),
    `ssh://${formatHostAddress(host)}/`,
    `ssh -p ${port} ${username}@${hostname}`,
    ` ssh  ${hostname} -l ${username} -p${port}\r\n`,
  );
  return fc.record({ host: fc.constant(host), text });
});

test('recovers the username, hostname and port from every spelling of an address', () => {
  fc.assert(
    fc.property(spellingArbitrary, ({ host, text }) => {
      expect(parseSshAddress(text)).toEqual({ ...host, port: String(host.port) });
    }),
    PROPERTY_OPTIONS,
  );
});

test('returns nothing or a non-empty hostname for a truncated or mutated address', () => {
  const insertionArbitrary = fc.string({ unit: fc.constantFrom(...'@:[]/- "\'\\\n%é') });
  fc.assert(
    fc.property(
      spellingArbitrary,
      fc.nat(60),
      fc.nat(60),
      insertionArbitrary,
      ({ text }, cutIndex, cutLength, insertion) => {
        const mutatedText = text.slice(0, cutIndex) + insertion + text.slice(cutIndex + cutLength);

        expect(parseSshAddress(mutatedText)?.hostname).not.toBe('');
      },
    ),
    PROPERTY_OPTIONS,
  );
});
