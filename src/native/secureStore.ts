import {
  ACCESSIBLE,
  STORAGE_TYPE,
  getAllGenericPasswordServices,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
} from 'react-native-keychain';

import type {KeyValueStore, SecureStore} from '@/services/stores';

/** Tells the app's keychain items from those of its libraries. */
const SERVICE_PREFIX = 'com.worldcityguide.';
const INSTALLATION_MARKER_KEY = 'installationMarker';

/** iOS keeps keychain items after an uninstall, but deletes `appStore` and its marker. */
async function removeEarlierInstallationSecrets(
  appStore: KeyValueStore,
): Promise<void> {
  if (appStore.getString(INSTALLATION_MARKER_KEY) !== undefined) {
    return;
  }
  for (const service of await getAllGenericPasswordServices()) {
    if (service.startsWith(SERVICE_PREFIX)) {
      await resetGenericPassword({service});
    }
  }
  appStore.set(INSTALLATION_MARKER_KEY, 'true');
}

export function createSecureStore(appStore: KeyValueStore): SecureStore {
  // The keychain rejects calls while the phone is locked, so reads and writes retry a failed removal.
  const launchRemoval = removeEarlierInstallationSecrets(appStore).catch(
    () => {},
  );

  async function ensureEarlierSecretsRemoved(): Promise<void> {
    await launchRemoval;
    await removeEarlierInstallationSecrets(appStore);
  }

  return {
    async getSecret(name) {
      try {
        await ensureEarlierSecretsRemoved();
        const item = await getGenericPassword({service: SERVICE_PREFIX + name});
        return item ? item.password : null;
      } catch {
        // Android rejects when its Keystore has lost the encryption key.
        return null;
      }
    },
    async setSecret(name, value) {
      await ensureEarlierSecretsRemoved();
      await setGenericPassword(name, value, {
        service: SERVICE_PREFIX + name,
        accessible: ACCESSIBLE.WHEN_UNLOCKED_THIS_DEVICE_ONLY,
        storage: STORAGE_TYPE.AES_GCM_NO_AUTH,
      });
    },
    async removeSecret(name) {
      await resetGenericPassword({service: SERVICE_PREFIX + name});
    },
  };
}
