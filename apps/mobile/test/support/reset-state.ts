import AsyncStorage from '@react-native-async-storage/async-storage';

import { setChatHandlers } from './chat';
import { setDeviceLanguages } from './device';
import { resetPushService } from './expo-notifications';
import { api } from './in-memory-api';
import { chat } from './in-memory-chat';
import { InMemorySocket } from './in-memory-socket';
import { terminateApp } from './render-app';
import { secureItems } from './secure-store';

beforeEach(async () => {
  jest.useFakeTimers();
  api.resetState();
  chat.resetState();
  setChatHandlers();
  InMemorySocket.instances = [];
  Object.assign(globalThis, { fetch: api.fetch, WebSocket: InMemorySocket });
  resetPushService();
  setDeviceLanguages('en');
  secureItems.clear();
  await AsyncStorage.clear();
});

afterEach(terminateApp);
