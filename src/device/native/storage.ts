import { createAsyncStorage } from '@react-native-async-storage/async-storage';

import type { KeyValueStorage } from '../types';

export function createKeyValueStorage(): KeyValueStorage {
  return createAsyncStorage('putlog');
}
