import type { Translation } from '../translation';

export const trust: Translation<'trust'> = {
  verified: {
    store: 'Magasin vérifié',
    restaurant: 'Restaurant vérifié',
    shop: 'Boutique vérifiée',
    company: 'Entreprise vérifiée',
    agency: 'Agence vérifiée',
    other: 'Établissement vérifié',
  },
  safety: {
    title: 'Cet établissement n’est pas encore vérifié',
    message:
      'Ne payez jamais pour un emploi. N’envoyez ici ni pièce d’identité, ni RIB, ni code de connexion.',
  },
  verification: {
    none: {
      title: 'Faites vérifier votre établissement',
      message:
        'Les candidats voient la mention «\u00a0vérifié\u00a0» avec votre nom. C’est gratuit et facultatif.',
      action: 'Demander la vérification',
    },
    pending: {
      title: 'Vérification en cours',
      message: 'Notre équipe examine ces informations. En attendant, tout reste accessible.',
      action: 'Modifier la demande',
      renameWarning: 'Changer de nom annule votre demande de vérification.',
    },
    approved: {
      message: 'Les candidats voient cette mention avec votre nom.',
      renameWarning:
        'Changer de nom retire la mention «\u00a0vérifié\u00a0». Vous pourrez la redemander.',
    },
    rejected: {
      title: 'Vérification refusée',
      message: 'Notre équipe n’a pas pu vérifier votre établissement, pour ce motif\u00a0:',
      action: 'Refaire une demande',
    },
    form: {
      title: 'Vérification',
      message: 'Notre équipe vérifie que ces informations correspondent à «\u00a0{{name}}\u00a0».',
      number: 'Numéro SIREN ou SIRET',
      numberHint: '9 ou 14 chiffres, comme sur vos factures.',
      website: 'Site web',
      websiteHint: 'Ou la page de votre établissement sur un réseau social.',
      submit: 'Envoyer la demande',
    },
  },
  report: {
    titles: {
      cv: 'Signaler ce CV',
      business: 'Signaler cet établissement',
      thread: 'Signaler cette conversation',
      offer: 'Signaler cette offre',
    },
    introduction: 'Notre équipe va l’examiner. Votre signalement reste confidentiel.',
    threadIntroduction:
      'Notre équipe lira cette conversation. Votre signalement reste confidentiel.',
    reason: 'Motif',
    reasons: {
      scam: 'Arnaque ou demande d’argent',
      harassment: 'Harcèlement ou menaces',
      discrimination: 'Discrimination',
      inappropriate: 'Contenu inapproprié',
      fake: 'Faux ou trompeur',
      spam: 'Spam ou publicité',
      other: 'Autre motif',
    },
    details: 'Que s’est-il passé\u00a0? (facultatif)',
    block: 'Bloquer aussi ce compte',
    blockHint: 'Vous pourrez le débloquer dans les réglages.',
    submit: 'Envoyer le signalement',
    submitAndBlock: 'Signaler et bloquer',
    sent: 'Signalement envoyé. Merci.',
  },
  reports: {
    title: 'Mes signalements',
    emptyTitle: 'Aucun signalement',
    emptyMessage: 'Après un signalement, la décision de notre équipe apparaît ici.',
    kinds: { cv: 'CV', business: 'Établissement', thread: 'Conversation', offer: 'Offre' },
    outcomes: {
      pending: 'En cours d’examen',
      dismissed: 'Classé sans suite',
      content_removed: 'Contenu retiré',
      suspended: 'Compte suspendu',
    },
  },
};
