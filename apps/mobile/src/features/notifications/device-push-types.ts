/** `denied` can be changed only in the system settings. */
export type PushPermission = 'granted' | 'requestable' | 'denied' | 'unsupported';

interface NotificationHandlers {
  /** `data` is the push's payload, which has not been validated. */
  onTap: (data: Record<string, unknown>) => void;
  /** Decides on a push that arrives while the app is in the foreground. */
  shouldPresent: (data: Record<string, unknown>) => boolean;
}

/** The platform's push service. */
export interface DevicePush {
  getPermission(): Promise<PushPermission>;
  requestPermission(): Promise<PushPermission>;
  getToken(): Promise<string>;
  /** Also reports the tap that launched the app. Returns a function that unsubscribes. */
  subscribe(handlers: NotificationHandlers): () => void;
  dismissNotifications(): Promise<void>;
}
