import AsyncStorage from '@react-native-async-storage/async-storage';

import { setDeviceLanguages } from './device';
import { api } from './in-memory-api';
import { terminateApp } from './render-app';
import { secureItems } from './secure-store';

beforeEach(async () => {
  jest.useFakeTimers();
  api.resetState();
  globalThis.fetch = api.fetch;
  setDeviceLanguages('en');
  secureItems.clear();
  await AsyncStorage.clear();
});

afterEach(terminateApp);
