import AsyncStorage from '@react-native-async-storage/async-storage';

export interface StoredValue<Value> {
  read(): Promise<Value | null>;
  write(value: Value): Promise<void>;
  remove(): Promise<void>;
}

/** A JSON value in the device's unencrypted storage. */
export function createStoredValue<Value>(key: string): StoredValue<Value> {
  return {
    async read() {
      const json = await AsyncStorage.getItem(key);
      return json === null ? null : (JSON.parse(json) as Value);
    },
    write: (value) => AsyncStorage.setItem(key, JSON.stringify(value)),
    remove: () => AsyncStorage.removeItem(key),
  };
}

/** A key for one account's data, which survives an expired session and is erased by sign-out. */
export function getAccountStorageKey(userId: string, name: string): string {
  return `account:${userId}:${name}`;
}

export async function clearAccountStorage(userId: string): Promise<void> {
  const prefix = getAccountStorageKey(userId, '');
  const keys = await AsyncStorage.getAllKeys();
  await Promise.all(
    keys.filter((key) => key.startsWith(prefix)).map((key) => AsyncStorage.removeItem(key)),
  );
}
