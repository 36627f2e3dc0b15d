import {createMMKV} from 'react-native-mmkv';

import {createKeyValueStore} from './keyValueStore';

// Under Jest, react-native-mmkv returns its own in-memory instance.
jest.mock('react-native-nitro-modules', () => ({}));
jest.mock('react-native-mmkv', () => ({
  createMMKV: jest.fn(jest.requireActual('react-native-mmkv').createMMKV),
}));

function createStoreWithValue() {
  const store = createKeyValueStore('conversations');
  store.set('question', 'Where is Ginza?');
  return {store, mmkv: createMMKV.mock.results[0].value};
}

describe('key-value store', () => {
  it('reads a written value', () => {
    const {store} = createStoreWithValue();
    expect(store.getString('question')).toBe('Where is Ginza?');
  });

  it('lists its keys', () => {
    const {store} = createStoreWithValue();
    expect(store.getAllKeys()).toEqual(['question']);
  });

  it('removes a value', () => {
    const {store} = createStoreWithValue();
    store.remove('question');
    expect(store.getString('question')).toBeUndefined();
  });

  it('accepts the removal of an absent key', () => {
    const {store} = createStoreWithValue();
    expect(() => store.remove('absent')).not.toThrow();
  });

  it('throws when MMKV fails to remove a value', () => {
    const {store, mmkv} = createStoreWithValue();
    jest.spyOn(mmkv, 'remove').mockReturnValue(false);
    expect(() => store.remove('question')).toThrow('question');
  });

  it('asks MMKV to recover a damaged file instead of discarding it', () => {
    createKeyValueStore('app');
    expect(createMMKV).toHaveBeenCalledWith({
      id: 'app',
      recoveryStrategy: 'recover-on-error',
    });
  });

  it('holds no key after eraseAll', () => {
    const {store} = createStoreWithValue();
    store.eraseAll();
    expect(store.getAllKeys()).toEqual([]);
  });

  it('overwrites the 16 KiB page that clearAll leaves on disk', () => {
    const {store, mmkv} = createStoreWithValue();
    const operations = [];
    jest
      .spyOn(mmkv, 'clearAll')
      .mockImplementation(() => operations.push('clear'));
    jest
      .spyOn(mmkv, 'set')
      .mockImplementation((_, value) =>
        operations.push(`write ${value.length}`),
      );

    store.eraseAll();

    expect(operations).toEqual(['clear', 'write 16384', 'clear']);
  });
});
