/** Replaces react-native-keychain. `passwords` maps each service to its password. */
export function createKeychainMock() {
  const passwords = new Map();
  return {
    ACCESSIBLE: {
      WHEN_UNLOCKED_THIS_DEVICE_ONLY: 'AccessibleWhenUnlockedThisDeviceOnly',
    },
    STORAGE_TYPE: {AES_GCM_NO_AUTH: 'KeystoreAESGCM_NoAuth'},
    passwords,
    getAllGenericPasswordServices: jest.fn(async () => [...passwords.keys()]),
    getGenericPassword: jest.fn(
      async ({service}) =>
        passwords.has(service) && {service, password: passwords.get(service)},
    ),
    setGenericPassword: jest.fn(async (_, password, {service}) => {
      passwords.set(service, password);
      return {service};
    }),
    resetGenericPassword: jest.fn(async ({service}) => {
      passwords.delete(service);
      return true;
    }),
  };
}
