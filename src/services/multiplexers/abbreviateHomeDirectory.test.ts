import { abbreviateHomeDirectory } from './abbreviateHomeDirectory';

test.each([
  ['/home/dev', '/home/dev', '~'],
  ['/home/dev/api', '/home/dev', '~/api'],
  ['/home/dev/api', '/home/dev/', '~/api'],
  ['/home/developer', '/home/dev', '/home/developer'],
  ['/srv/api', '/', '/srv/api'],
  ['/srv/api', '', '/srv/api'],
])('shows %j with home directory %j as %j', (path, homeDirectory, expectedPath) => {
  expect(abbreviateHomeDirectory(path, homeDirectory)).toBe(expectedPath);
});
