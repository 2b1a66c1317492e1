/** An in-memory `expo-notifications`. Tests drive it through `pushService` and `tapNotification`. */
type Notification = { request: { content: { data: object } } };
type ResponseListener = (response: { notification: Notification }) => void;
type NotificationHandler = { handleNotification(notification: Notification): Promise<object> };

export const PUSH_TOKEN = 'ExponentPushToken[test-device]';

function createInitialState() {
  return {
    permission: 'undetermined',
    /** What the user chooses in the permission dialog. */
    dialogAnswer: 'granted',
    /** The channels that existed at each permission request. */
    permissionRequests: [] as { channelIds: string[] }[],
    channelIds: new Set<string>(),
    presentedCount: 0,
    lastResponse: null as { notification: Notification } | null,
    responseListeners: new Set<ResponseListener>(),
    handler: null as NotificationHandler | null,
  };
}

export const pushService = createInitialState();

export function resetPushService() {
  Object.assign(pushService, createInitialState());
}

export function tapNotification(data: object) {
  const response = { notification: { request: { content: { data } } } };
  pushService.lastResponse = response;
  for (const listener of pushService.responseListeners) listener(response);
}

export const expoNotifications = {
  AndroidImportance: { HIGH: 6 },
  getPermissionsAsync: async () => ({
    granted: pushService.permission === 'granted',
    canAskAgain: pushService.permission !== 'denied',
  }),
  requestPermissionsAsync() {
    pushService.permissionRequests.push({ channelIds: [...pushService.channelIds] });
    if (pushService.permission === 'undetermined')
      pushService.permission = pushService.dialogAnswer;
    return expoNotifications.getPermissionsAsync();
  },
  setNotificationChannelAsync: async (channelId: string) => pushService.channelIds.add(channelId),
  getExpoPushTokenAsync: async () => ({ data: PUSH_TOKEN }),
  setNotificationHandler: (handler: NotificationHandler | null) => (pushService.handler = handler),
  getLastNotificationResponse: () => pushService.lastResponse,
  clearLastNotificationResponse: () => (pushService.lastResponse = null),
  dismissAllNotificationsAsync: async () => (pushService.presentedCount = 0),
  addNotificationResponseReceivedListener(listener: ResponseListener) {
    pushService.responseListeners.add(listener);
    return { remove: () => pushService.responseListeners.delete(listener) };
  },
};
