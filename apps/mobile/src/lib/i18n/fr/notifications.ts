import type { Translation } from '../translation';

export const notifications: Translation<'notifications'> = {
  title: 'Notifications',
  channelName: 'Messages et rappels',
  toggle: 'Me prévenir',
  byEmail: 'Par e-mail, quand un message reste non lu',
  byPushAndEmail: 'Sur ce téléphone, puis par e-mail si un message reste non lu',
  prompt: {
    message: 'Ne manquez aucun message.',
    action: 'Autoriser les notifications',
  },
  denied:
    'Les notifications sont désactivées dans les réglages du téléphone. Les messages arrivent toujours dans l’application.',
};
