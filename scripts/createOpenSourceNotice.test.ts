import path from 'node:path';

import manifest from '../package.json';
import { createOpenSourceNotice } from './createOpenSourceNotice';

const notice = createOpenSourceNotice(path.resolve(__dirname, '..'));
const packageNames = notice.entries.map((entry) => entry.name);

function getLicenseText(packageName: string): string | undefined {
  const entry = notice.entries.find(({ name }) => name === packageName);
  return entry && notice.licenseTexts[entry.textIndex];
}

test('lists every direct dependency except the build tool and the local package', () => {
  const unlistedNames = Object.keys(manifest.dependencies).filter(
    (name) => !packageNames.includes(name),
  );

  expect(unlistedNames).toEqual(['patch-package', 'ssh2-platform']);
});

test('lists a dependency of a dependency', () => {
  expect(packageNames).toContain('bcrypt-pbkdf');
});

test.each(['@expo/cli', '@babel/core', 'metro', 'jest'])('leaves out %s', (toolName) => {
  expect(packageNames).not.toContain(toolName);
});

test('includes the license of a font beside that of its package', () => {
  expect(getLicenseText('@expo-google-fonts/jetbrains-mono')).toMatch(/SIL Open Font License/i);
});

test('joins the hard-wrapped lines of a license', () => {
  expect(getLicenseText('react')).toContain('to any person obtaining a copy of this software');
});
