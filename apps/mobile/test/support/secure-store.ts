/** The contents of the in-memory `expo-secure-store`. */
export const secureItems = new Map<string, string>();

export async function getItemAsync(key: string) {
  return secureItems.get(key) ?? null;
}

export async function setItemAsync(key: string, value: string) {
  secureItems.set(key, value);
}

export async function deleteItemAsync(key: string) {
  secureItems.delete(key);
}
