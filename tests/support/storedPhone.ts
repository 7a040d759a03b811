import { toByteArray } from 'base64-js';

import { FAKE_USER } from '../../dev/fakes/fakeAccounts';
import fixture from '../fixtures/phone-1.0.0.json';
import { TestPhone } from './TestPhone';

export const STORED_FILE_KEYS = Object.keys(fixture.files);

/**
 * An offline phone as version 1.0.0 left it: a record of every entity, a draft, a `sending` item and
 * queued files. Never edit the fixture; later versions must open it as it is.
 */
export async function createStoredPhone(): Promise<TestPhone> {
  const phone = new TestPhone();
  const { storage, keychain, files, connectivity } = phone.device;
  await storage.setMany(fixture.storage);
  for (const [name, value] of Object.entries(fixture.keychain))
    await keychain.setSecret(name, value);
  for (const [key, data] of Object.entries(fixture.files))
    await files.writeFile(key, toByteArray(data));
  connectivity.setConnected(false);
  phone.server.signedInUserIds.add(FAKE_USER.id);
  return phone;
}
