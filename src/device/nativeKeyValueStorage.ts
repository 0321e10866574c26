/** KeyValueStorage over AsyncStorage. */
import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import type { KeyValueStorage } from '../types/storage';

/** Identifies the database on users' devices. Changing it would orphan their data. */
const DATABASE_NAME = 'pugmark';

export const nativeKeyValueStorage: KeyValueStorage =
  createAsyncStorage(DATABASE_NAME);
