import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
  STORAGE_TYPE,
} from 'react-native-keychain';

/** Holds one secret. `read` rejects while the keychain is locked. */
export interface SecureStore {
  read(): Promise<string | null>;
  write(secret: string): Promise<void>;
  clear(): Promise<void>;
}

const service = 'app.laneway.session';

export const secureStore: SecureStore = {
  async read() {
    const entry = await getGenericPassword({service});
    return entry ? entry.password : null;
  },
  async write(secret) {
    const stored = await setGenericPassword('session', secret, {
      service,
      // A renewed token must be storable even if the screen has just locked.
      accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
      storage: STORAGE_TYPE.AES_GCM_NO_AUTH,
    });
    if (!stored) {
      throw new Error('The keychain did not store the session.');
    }
  },
  async clear() {
    await resetGenericPassword({service});
  },
};
