export interface KeyValueStore {
  getString(key: string): string | undefined;
  getAllKeys(): string[];
  /** Throws when the value cannot be written. */
  set(key: string, value: string): void;
  remove(key: string): void;
}

export interface ErasableStore extends KeyValueStore {
  /** Deletes every value, including its bytes on disk. The store stays usable. */
  eraseAll(): void;
}

export interface SecureStore {
  /** Resolves to null when the secret is absent or can no longer be decrypted. */
  getSecret(name: string): Promise<string | null>;
  setSecret(name: string, value: string): Promise<void>;
  removeSecret(name: string): Promise<void>;
}
