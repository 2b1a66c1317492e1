import type { Translation } from '../translation';

export const chat: Translation<'chat'> = {
  title: 'Messages',
  today: 'Aujourd’hui',
  yesterday: 'Hier',
  chooseConversation: 'Choisissez une conversation',
  names: {
    support: 'L’équipe {{product}}',
    deletedAccount: 'Compte supprimé',
    unnamedCandidate: 'Candidat',
  },
  empty: {
    title: 'Pas encore de message',
    seeker: {
      message: 'Les recruteurs vous écriront ici. Les CV complets sont vus en premier.',
      action: 'Améliorer mon CV',
    },
    recruiter: {
      message: 'Ouvrez un CV et touchez «\u00a0Écrire\u00a0» pour lancer une conversation.',
      action: 'Trouver quelqu’un',
    },
  },
  preview: {
    own: 'Vous\u00a0: {{text}}',
    draft: 'Brouillon\u00a0: {{text}}',
    failed: 'Non envoyé\u00a0: {{text}}',
    empty: 'Écrivez le premier message',
  },
  thread: {
    title: 'Conversation',
    listLabel: 'Historique des messages',
    newMessage: 'Nouveau message',
    viewCv: 'Voir le CV',
    options: 'Options de la conversation',
    loadOlder: 'Messages précédents',
    olderFailed: 'Messages précédents non chargés. Réessayer',
    scrollToUnread: 'Aller aux nouveaux messages',
    scrollToLatest: 'Aller au dernier message',
    closed: 'Cette conversation est fermée.',
    closedByDeletion: 'Ce compte a été supprimé. La conversation sera effacée sous 30 jours.',
    missingTitle: 'Cette conversation n’est pas disponible',
    missingMessage: 'Elle a été masquée ou effacée, ou appartient à un autre compte.',
  },
  composer: {
    label: 'Votre message',
    placeholder: 'Message',
    send: 'Envoyer',
  },
  status: {
    sending: 'Envoi…',
    sent: 'Envoyé',
    read: 'Lu',
    failed: 'Non envoyé',
  },
  discard: {
    action: 'Retirer',
    title: 'Retirer ce message\u00a0?',
    message: 'Son texte sera effacé de cet appareil.',
    confirm: 'Retirer le message',
  },
  starters: {
    hire: {
      title: 'Lancez la conversation',
      message: 'Touchez un message pour l’envoyer, ou écrivez le vôtre.',
      texts: {
        tonight: 'Bonjour, êtes-vous disponible ce soir\u00a0?',
        week: 'Bonjour, quelles sont vos disponibilités cette semaine\u00a0?',
        interview: 'Bonjour, votre CV nous plaît. Pouvons-nous nous rencontrer\u00a0?',
      },
    },
    seekerSupport: {
      title: 'Comment vous aider\u00a0?',
      message:
        'Un membre de l’équipe vous répondra ici. Touchez une question pour l’envoyer, ou écrivez la vôtre.',
      texts: {
        advice: 'Comment trouver du travail plus vite\u00a0?',
        cv: 'Pouvez-vous m’aider à rédiger mon CV\u00a0?',
        interview: 'À quelles questions d’entretien me préparer\u00a0?',
      },
    },
    recruiterSupport: {
      title: 'Comment vous aider à recruter\u00a0?',
      message:
        'Un membre de l’équipe vous répondra ici. Touchez une question pour l’envoyer, ou écrivez la vôtre.',
      texts: {
        urgent: 'Comment trouver quelqu’un pour ce soir\u00a0?',
        verification: 'Comment faire vérifier mon établissement\u00a0?',
        paperwork: 'Quelles sont les formalités avant une mission\u00a0?',
      },
    },
  },
  quickReplies: {
    label: 'Réponses rapides',
    seeker: {
      accept: 'Oui, je suis disponible',
      details: 'Où et quand\u00a0?',
      decline: 'Pas cette fois, merci',
    },
    recruiter: {
      thanks: 'Parfait, merci\u00a0!',
      start: 'Quand pouvez-vous venir\u00a0?',
      call: 'Puis-je vous appeler\u00a0?',
    },
  },
  support: {
    sectionTitle: 'Aide',
    title: 'Chat d’assistance',
    hint: 'Demandez conseil à l’équipe',
  },
  blocks: {
    title: 'Utilisateurs bloqués',
    blockName: 'Bloquer {{name}}',
    confirmTitle: 'Bloquer {{name}}\u00a0?',
    confirmMessage:
      'Cette conversation sera masquée et vous ne pourrez plus vous contacter. Vous pourrez revenir sur ce choix dans les réglages.',
    confirm: 'Bloquer',
    unblock: 'Débloquer',
    unblockName: 'Débloquer {{name}}',
    unblocked: 'Vous avez débloqué {{name}}',
    emptyTitle: 'Vous n’avez bloqué personne',
    emptyMessage: 'Pour bloquer quelqu’un, ouvrez les options de votre conversation.',
  },
};
