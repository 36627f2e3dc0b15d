import * as Keychain from 'react-native-keychain';

import {createMemoryStore} from '../../test/fakes/stores';
import {createSecureStore} from './secureStore';

jest.mock('react-native-keychain', () =>
  require('../../test/fakes/keychain').createKeychainMock(),
);

let appStore;

beforeEach(() => {
  Keychain.passwords.clear();
  appStore = createMemoryStore();
});

describe('secure store', () => {
  it('returns null for an absent secret', async () => {
    expect(await createSecureStore(appStore).getSecret('primary')).toBeNull();
  });

  it('keeps a secret across launches', async () => {
    await createSecureStore(appStore).setSecret('primary', 'secret');

    expect(await createSecureStore(appStore).getSecret('primary')).toBe(
      'secret',
    );
  });

  it('removes only the named secret', async () => {
    const store = createSecureStore(appStore);
    await store.setSecret('primary', 'first');
    await store.setSecret('alternate', 'second');

    await store.removeSecret('primary');

    expect([...Keychain.passwords.values()]).toEqual(['second']);
  });

  it.each([
    ['iOS', {accessible: 'AccessibleWhenUnlockedThisDeviceOnly'}],
    ['Android', {storage: 'KeystoreAESGCM_NoAuth'}],
  ])('binds a secret to the device on %s', async (_, expectedOptions) => {
    await createSecureStore(appStore).setSecret('primary', 'secret');

    const [, , options] = Keychain.setGenericPassword.mock.lastCall;
    expect(options).toMatchObject(expectedOptions);
  });

  it('returns null when Android cannot decrypt the secret', async () => {
    const store = createSecureStore(appStore);
    await store.setSecret('primary', 'secret');
    Keychain.getGenericPassword.mockRejectedValueOnce(
      new Error('Decryption failed'),
    );

    expect(await store.getSecret('primary')).toBeNull();
  });

  it('rejects when the secret cannot be written', async () => {
    Keychain.setGenericPassword.mockRejectedValueOnce(
      new Error('Write failed'),
    );

    await expect(
      createSecureStore(appStore).setSecret('primary', 'secret'),
    ).rejects.toThrow('Write failed');
  });
});

describe('secure store of a new installation', () => {
  beforeEach(() =>
    createSecureStore(createMemoryStore()).setSecret('primary', 'earlier'),
  );

  it("deletes the earlier installation's secrets at launch", async () => {
    createSecureStore(appStore);
    await new Promise(setImmediate);

    expect(Keychain.passwords.size).toBe(0);
  });

  it('returns no earlier secret to a read during launch', async () => {
    expect(await createSecureStore(appStore).getSecret('primary')).toBeNull();
  });

  it("keeps the libraries' keychain items", async () => {
    Keychain.passwords.set('com.example.library', 'token');

    await createSecureStore(appStore).getSecret('primary');

    expect([...Keychain.passwords.keys()]).toEqual(['com.example.library']);
  });

  it('returns no earlier secret after the deletion failed at launch', async () => {
    Keychain.resetGenericPassword.mockRejectedValueOnce(new Error('Locked'));

    expect(await createSecureStore(appStore).getSecret('primary')).toBeNull();
  });

  it('keeps a secret saved after the deletion failed at launch', async () => {
    Keychain.resetGenericPassword.mockRejectedValueOnce(new Error('Locked'));
    await createSecureStore(appStore).setSecret('primary', 'current');

    expect(await createSecureStore(appStore).getSecret('primary')).toBe(
      'current',
    );
  });
});
