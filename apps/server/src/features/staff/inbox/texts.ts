import { defineTexts } from '../ui/page-context';

export const INBOX_TEXTS = defineTexts({
  en: {
    title: 'Inbox',
    statuses: { open: 'Open', closed: 'Closed' },
    emptyStates: {
      open: { title: 'All caught up', body: 'New questions appear here as they arrive.' },
      closed: { title: 'Nothing closed yet', body: 'Close a conversation once it is answered.' },
    },
    noSelection: {
      title: 'Choose a conversation',
      body: 'The user’s CV or business appears beside it.',
    },
    unreadCount: (count: number) => `${count} unread`,
    answeredBy: (name: string) => `Last answered by ${name}`,
    unanswered: 'Not answered yet',
    close: 'Close',
    reopen: 'Reopen',
    messages: 'Messages',
    earlierMessages: 'Earlier messages',
    latestMessages: 'Latest messages',
    read: 'Read',
    sent: 'Sent',
    reply: 'Your reply',
    userLanguage: (language: string) => `Their app is in ${language}.`,
    send: 'Send',
  },
  fr: {
    title: 'Messagerie',
    statuses: { open: 'En cours', closed: 'Clôturées' },
    emptyStates: {
      open: {
        title: 'Tout est à jour',
        body: 'Les nouvelles questions s’affichent ici en direct.',
      },
      closed: {
        title: 'Aucune conversation clôturée',
        body: 'Clôturez une conversation une fois traitée.',
      },
    },
    noSelection: {
      title: 'Choisissez une conversation',
      body: 'Le CV ou l’établissement s’affiche à côté.',
    },
    unreadCount: (count) => `${count} à lire`,
    answeredBy: (name) => `Dernière réponse\u00a0: ${name}`,
    unanswered: 'Pas encore de réponse',
    close: 'Clôturer',
    reopen: 'Rouvrir',
    messages: 'Messages',
    earlierMessages: 'Messages précédents',
    latestMessages: 'Derniers messages',
    read: 'Lu',
    sent: 'Envoyé',
    reply: 'Votre réponse',
    userLanguage: (language) => `Son application est en ${language.toLowerCase()}.`,
    send: 'Envoyer',
  },
});
