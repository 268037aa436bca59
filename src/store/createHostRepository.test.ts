import { addTrustedHost, createStoreFixture } from '../../test/support/createStoreFixture';
import { createHostRepository } from './createHostRepository';

test('gives two saved hosts of one account different device ids', async () => {
  const fixture = await createStoreFixture();
  const repository = createHostRepository(fixture, fixture.secretStorage);
  const firstHost = await addTrustedHost(fixture);
  const secondHost = await addTrustedHost(fixture);

  expect(repository.getDeviceId(firstHost.id)).not.toBe(repository.getDeviceId(secondHost.id));
});

test('keeps the device id of a host across a restart', async () => {
  const fixture = await createStoreFixture();
  const { id } = await addTrustedHost(fixture);
  const deviceId = createHostRepository(fixture, fixture.secretStorage).getDeviceId(id);

  const repository = createHostRepository(await fixture.reopenStores(), fixture.secretStorage);

  expect(repository.getDeviceId(id)).toBe(deviceId);
});
