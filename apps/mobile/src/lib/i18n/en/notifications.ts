export const notifications = {
  title: 'Notifications',
  channelName: 'Messages and reminders',
  toggle: 'Notify me',
  byEmail: 'By email, when a message stays unread',
  byPushAndEmail: 'On this phone, then by email if a message stays unread',
  prompt: {
    message: 'Know at once when someone writes to you.',
    action: 'Allow notifications',
  },
  denied:
    'Notifications are turned off in your phone’s settings. Messages still arrive in the app.',
} as const;
