import * as NativeKeychain from 'react-native-keychain';

import type { Keychain } from '../types';

export const keychain: Keychain = {
  async getSecret(service) {
    const credentials = await NativeKeychain.getGenericPassword({ service });
    return credentials ? credentials.password : null;
  },
  async setSecret(service, value) {
    const result = await NativeKeychain.setGenericPassword('putlog', value, {
      service,
      // Readable while the phone is locked, for background work, and left out of backups.
      accessible: NativeKeychain.ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
      storage: NativeKeychain.STORAGE_TYPE.AES_GCM_NO_AUTH,
    });
    if (!result) throw new Error(`the keychain refused service ${service}`);
  },
  async removeSecret(service) {
    await NativeKeychain.resetGenericPassword({ service });
  },
};
