import { createHostFormSchema, createHostFormValues, type HostFormValues } from './hostForm';

const VALID_VALUES: HostFormValues = {
  ...createHostFormValues(undefined, []),
  name: 'Workstation',
  hostname: 'studio.local',
  username: 'dev',
  keyId: 'key-1',
};

function parseForm(changes: Partial<HostFormValues>, hasStoredPassword = false) {
  return createHostFormSchema(hasStoredPassword).safeParse({ ...VALID_VALUES, ...changes });
}

function listInvalidFields(changes: Partial<HostFormValues>, hasStoredPassword?: boolean) {
  const issues = parseForm(changes, hasStoredPassword).error?.issues ?? [];
  return [...new Set(issues.map((issue) => issue.path[0]))];
}

test('trims every field except the password', () => {
  const values = { name: ' a ', hostname: ' b\n', username: ' c ', startDir: ' ~/d ' };

  expect(parseForm({ ...values, port: ' 2222 ', password: ' e ' }).data).toMatchObject({
    name: 'a',
    hostname: 'b',
    username: 'c',
    startDir: '~/d',
    port: 2222,
    password: ' e ',
  });
});

test('uses port 22 and no startup directory when those fields are empty', () => {
  expect(parseForm({ port: '', startDir: ' ' }).data).toMatchObject({
    port: 22,
    startDir: undefined,
  });
});

test.each([
  ['name', '😀'.repeat(40)],
  ['hostname', 'build_box'],
  ['hostname', 'Büro.local.'],
  ['hostname', '192.168.1.20'],
  ['hostname', 'fd00::12'],
  ['hostname', 'fe80::1%en0'],
  ['hostname', '::ffff:10.0.0.1'],
  ['port', '1'],
  ['port', '65535'],
])('accepts the %s %j', (field, value) => {
  expect(listInvalidFields({ [field]: value })).toEqual([]);
});

test.each([
  ['name', '  '],
  ['name', 'a'.repeat(41)],
  ['hostname', ''],
  ['hostname', 'my box'],
  ['hostname', '-box'],
  ['hostname', 'studio..local'],
  ['hostname', '192.168.1.300'],
  ['hostname', 'fd00:::12'],
  ['port', '0'],
  ['port', '65536'],
  ['port', '22.5'],
  ['port', '1e3'],
  ['username', ''],
  ['username', 'a\nb'],
  ['startDir', '~/a\nb'],
  ['keyId', ''],
])('refuses the %s %j', (field, value) => {
  expect(listInvalidFields({ [field]: value })).toEqual([field]);
});

test('names a jump host as the reason for refusing a command', () => {
  const { error } = parseForm({ hostname: 'ssh -J bastion dev@box' });

  expect(error?.issues[0]?.message).toMatch(/jump host/);
});

test('reports a missing credential together with the other errors', () => {
  expect(listInvalidFields({ name: '', authMethod: 'password' })).toEqual(['name', 'password']);
});

test('accepts an empty password when one is stored', () => {
  expect(listInvalidFields({ authMethod: 'password' }, true)).toEqual([]);
});
