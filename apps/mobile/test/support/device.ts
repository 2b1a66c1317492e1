import AsyncStorage from '@react-native-async-storage/async-storage';
import { getLocales } from 'expo-localization';

export function setDeviceLanguages(...languageCodes: string[]) {
  (getLocales as jest.Mock).mockReturnValue(
    languageCodes.map((languageCode) => ({ languageCode })),
  );
}

/** Every key and value in unencrypted storage, as one string to search. */
export async function dumpStorage() {
  return JSON.stringify(await AsyncStorage.multiGet(await AsyncStorage.getAllKeys()));
}
