import { authorizeRequest } from './authorizeRequest';

const ORIGIN = 'http://localhost:8081';
const POLICY = { allowedOrigins: [ORIGIN], allowedHosts: ['DevBox.invalid'] };
const REFUSAL = { refusal: expect.any(String) };

function authorizeTarget(hostname: string, port = '22') {
  return authorizeRequest(
    { origin: ORIGIN, url: `/?${new URLSearchParams({ hostname, port })}` },
    POLICY,
  );
}

test.each([
  ['127.0.0.1', '127.0.0.1'],
  ['LOCALHOST', 'localhost'],
  ['[::1]', '::1'],
  ['devbox.invalid', 'devbox.invalid'],
])('allows %s', (hostname, expectedHostname) => {
  expect(authorizeTarget(hostname)).toEqual({ target: { hostname: expectedHostname, port: 22 } });
});

test.each(['other.invalid', '192.0.2.1', '127.0.0.1.invalid', 'localhost.invalid', ''])(
  'refuses the host "%s"',
  (hostname) => {
    expect(authorizeTarget(hostname)).toEqual(REFUSAL);
  },
);

test.each(['0', '65536', '22.5', 'ssh', ''])('refuses the port "%s"', (port) => {
  expect(authorizeTarget('localhost', port)).toEqual(REFUSAL);
});

test.each([undefined, 'null', 'http://localhost:8082', `${ORIGIN}.invalid`])(
  'refuses the origin %s',
  (origin) => {
    expect(authorizeRequest({ origin, url: '/?hostname=localhost&port=22' }, POLICY)).toEqual(
      REFUSAL,
    );
  },
);
