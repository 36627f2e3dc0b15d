export function createMemoryStore(initialValues = {}) {
  const values = new Map(Object.entries(initialValues));
  return {
    values,
    getString: jest.fn(key => values.get(key)),
    getAllKeys: jest.fn(() => [...values.keys()]),
    set: jest.fn((key, value) => {
      values.set(key, value);
    }),
    remove: jest.fn(key => {
      values.delete(key);
    }),
    eraseAll: jest.fn(() => values.clear()),
  };
}

export function createMemorySecureStore() {
  const values = new Map();
  return {
    values,
    getSecret: jest.fn(async name => values.get(name) ?? null),
    setSecret: jest.fn(async (name, value) => {
      values.set(name, value);
    }),
    removeSecret: jest.fn(async name => {
      values.delete(name);
    }),
  };
}

/** The stored text of `value` in format version 1. */
export function encodeStoredValue(value) {
  return JSON.stringify({version: 1, value});
}
