import type { Translation } from '../translation';

export const offers: Translation<'offers'> = {
  offerShift: 'Proposer une mission',
  offerShiftTo: 'Proposer une mission à {{name}}',
  shiftOffer: 'Offre de mission',
  preview: 'Offre\u00a0: {{text}}',
  sent: 'Offre envoyée',
  gross: '{{amount}} brut',
  placesLeft_one: '{{count}} place libre',
  placesLeft_other: '{{count}} places libres',
  unnamedCandidate: 'Candidat',
  title: {
    today: '{{activity}}, aujourd’hui',
    tonight: '{{activity}}, ce soir',
    tomorrow: '{{activity}}, demain',
    onDate: '{{activity}}, {{date}}',
  },
  selection: {
    hint: 'Choisissez qui recevra votre offre.',
    inviteHint: '{{title}}\u00a0: choisissez qui inviter en plus.',
    alreadyInvited: '{{name}} a déjà reçu cette offre.',
    send: 'Envoyer l’offre',
    sendTo_one: 'Proposer à {{count}} profil',
    sendTo_other: 'Proposer à {{count}} profils',
    invite_one: 'Inviter {{count}} personne',
    invite_other: 'Inviter {{count}} personnes',
  },
  form: {
    recipients: 'Destinataires',
    noRecipient: 'Revenez en arrière et choisissez au moins une personne.',
    date: 'Date',
    start_time: 'Début',
    end_time: 'Fin',
    hourlyRate: 'Taux horaire brut',
    address: 'Adresse',
    places: 'Places',
    placesHint_one: 'La première personne qui accepte est retenue.',
    placesHint_other: 'Les {{count}} premières personnes qui acceptent sont retenues.',
    addPlace: 'Une place de plus',
    removePlace: 'Une place de moins',
    note: 'Précisions (facultatif)',
    notePlaceholder: 'Tenue, personne à demander…',
    grossTotal_one: '{{amount}} brut pour la mission',
    grossTotal_other: '{{amount}} brut par personne · {{total}} pour {{count}} places',
    send: 'Envoyer l’offre',
  },
  refusals: {
    unavailable_one:
      'Rien n’a été envoyé\u00a0: {{names}} n’est plus disponible et ne figure plus dans la liste.',
    unavailable_other:
      'Rien n’a été envoyé\u00a0: {{names}} ne sont plus disponibles et ne figurent plus dans la liste.',
    threadLimit_one:
      'Rien n’a été envoyé\u00a0: il ne vous reste que {{count}} nouvelle conversation aujourd’hui. Retirez des personnes à qui vous n’avez jamais écrit.',
    threadLimit_other:
      'Rien n’a été envoyé\u00a0: il ne vous reste que {{count}} nouvelles conversations aujourd’hui. Retirez des personnes à qui vous n’avez jamais écrit.',
    noThreadLeft:
      'Rien n’a été envoyé\u00a0: vous ne pouvez plus ouvrir de conversation aujourd’hui. Ne gardez que les personnes à qui vous avez déjà écrit.',
    invitationLimit:
      'Rien n’a été envoyé\u00a0: cela fait trop d’invitations en une journée. Il vous en reste {{remainingCount}}.',
    tooLong: 'Une mission dure {{limit}} heures au plus. Vérifiez le début et la fin.',
    outOfRange: 'Choisissez des horaires à venir, dans les douze prochains mois.',
  },
  answer: {
    accept: 'Accepter',
    acceptAfterAll: 'Accepter finalement',
    decline: 'Refuser',
    conflict: 'Vous avez déjà accepté une mission sur ces horaires ({{hours}}).',
    confirmWorked: 'J’ai effectué cette mission',
  },
  states: {
    seeker: {
      pending: 'En attente de votre réponse',
      accepted: 'Votre place est confirmée',
      declined: 'Vous avez refusé',
      withdrawn: 'Vous avez annulé',
      cancelled: 'Cette mission est annulée',
      filled: 'Toutes les places sont prises',
      expired: 'Cette offre a expiré',
      ended: 'Cette mission est terminée',
      worked: 'Mission effectuée',
    },
    recruiter: {
      pending: 'En attente',
      accepted: 'A confirmé',
      declined: 'A refusé',
      withdrawn: 'Désistement',
      cancelled: 'Annulée',
      filled: 'Déjà pourvue',
      expired: 'Sans réponse',
      ended: 'Terminée',
      worked: 'Effectuée',
    },
  },
  staffing: {
    confirmed_one: '{{count}} confirmé sur {{places}}',
    confirmed_other: '{{count}} confirmés sur {{places}}',
    pending: '{{count}} en attente',
    nobodyPending: 'Aucune réponse en attente',
    filled: 'Pourvue',
    expired: 'Expirée',
    cancelled: 'Offre annulée',
    toConfirm: 'Présences à confirmer',
  },
  shifts: {
    upcoming: 'À venir',
    past: 'Historique',
    empty: {
      upcoming: 'Aucune mission à venir',
      past: 'Aucune mission passée',
      recruiter:
        'Choisissez quelques personnes et envoyez-leur une offre. Les premières à accepter sont retenues.',
      seeker:
        'Les offres des recruteurs arrivent ici. Gardez vos disponibilités à jour pour en recevoir.',
    },
    emptyAction: { recruiter: 'Trouver quelqu’un', seeker: 'Vérifier mes disponibilités' },
  },
  shift: {
    title: 'Mission',
    invitees: 'Personnes invitées',
    inviteMore: 'Inviter d’autres personnes',
    repeat: 'Renouveler cette offre',
    message: 'Envoyer un message',
    addToCalendar: 'Ajouter au calendrier',
    paperworkTitle: 'Avant le début de la mission',
    paperwork:
      'C’est à vous d’établir le contrat et de faire la déclaration préalable à l’embauche (DPAE) auprès de l’Urssaf.',
    missingTitle: 'Cette mission est introuvable',
    missingMessage: 'Elle a été supprimée, ou elle appartient à un autre compte.',
  },
  invitee: {
    options: 'Options pour {{name}}',
    confirmWorked: '{{name}} a effectué la mission',
    bookAgain: 'Refaire appel à {{name}}',
  },
  cancel: {
    offerTitle: 'Annuler cette offre',
    offerMessage:
      'Elle prend fin pour tout le monde. Les personnes qui ont accepté seront prévenues.',
    inviteeTitle: 'Annuler pour {{name}}',
    inviteeMessage: '{{name}} verra que la mission est annulée. Rien ne change pour les autres.',
    ownTitle: 'Annuler ma mission',
    ownMessage:
      'L’établissement sera prévenu aussitôt, et votre place pourra aller à quelqu’un d’autre.',
    confirm: 'Oui, annuler',
    keep: 'Conserver',
  },
};
