import { isRunningInExpoGo } from 'expo';
import { Platform } from 'react-native';

import type { DevicePush } from './device-push-types';

/** Resolves to null in Android's Expo Go, where importing expo-notifications throws. */
export async function loadDevicePush(): Promise<DevicePush | null> {
  if (Platform.OS === 'android' && isRunningInExpoGo()) return null;
  return (await import('./expo-push')).expoPush;
}
