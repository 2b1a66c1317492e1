import { PUSH_CHANNEL_ID } from '@onhand/core/contract/device';
import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import { i18n } from '@/lib/i18n/i18n';

import type { DevicePush, PushPermission } from './device-push-types';

function toPushPermission(status: Notifications.NotificationPermissionsStatus): PushPermission {
  if (status.granted) return 'granted';
  return status.canAskAgain ? 'requestable' : 'denied';
}

/** Android shows neither the permission dialog nor any push until the channel exists. */
async function createAndroidChannel(): Promise<void> {
  if (Platform.OS !== 'android') return;
  await Notifications.setNotificationChannelAsync(PUSH_CHANNEL_ID, {
    name: i18n.t('notifications:channelName'),
    importance: Notifications.AndroidImportance.HIGH,
  });
}

export const expoPush: DevicePush = {
  getPermission: async () => toPushPermission(await Notifications.getPermissionsAsync()),

  async requestPermission() {
    await createAndroidChannel();
    return toPushPermission(await Notifications.requestPermissionsAsync());
  },

  async getToken() {
    await createAndroidChannel();
    return (await Notifications.getExpoPushTokenAsync()).data;
  },

  subscribe({ onTap, shouldPresent }) {
    function handleResponse({ notification }: Notifications.NotificationResponse): void {
      // Otherwise the next subscriber would take this tap for the one that launched the app.
      Notifications.clearLastNotificationResponse();
      onTap(notification.request.content.data ?? {});
    }

    Notifications.setNotificationHandler({
      handleNotification({ request }) {
        const isPresented = shouldPresent(request.content.data ?? {});
        return Promise.resolve({
          shouldShowBanner: isPresented,
          shouldShowList: isPresented,
          shouldPlaySound: isPresented,
          shouldSetBadge: false,
        });
      },
    });
    const launchResponse = Notifications.getLastNotificationResponse();
    if (launchResponse) handleResponse(launchResponse);
    const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);

    return () => {
      subscription.remove();
      Notifications.setNotificationHandler(null);
    };
  },

  dismissNotifications: () => Notifications.dismissAllNotificationsAsync(),
};
