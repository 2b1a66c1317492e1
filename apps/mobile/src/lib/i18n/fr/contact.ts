import type { Translation } from '../translation';

export const contact: Translation<'contact'> = {
  message: 'Écrire',
  call: 'Appeler',
  phone: {
    title: 'Numéro de téléphone',
    copy: 'Copier',
    copied: 'Numéro copié',
    dial: 'Appeler ce numéro',
  },
  business: {
    title: 'Votre établissement',
    hint: 'Ce que voient les candidats quand vous écrivez',
    introduction: 'Les candidats voient ces informations et savent ainsi qui les contacte.',
    companyName: 'Nom de l’établissement',
    type: 'Type d’établissement',
    contactName: 'Nom du contact',
    saveAndContinue: 'Enregistrer et continuer',
    saved: 'Établissement enregistré',
  },
  businessTypes: {
    store: 'Magasin',
    restaurant: 'Restaurant',
    shop: 'Boutique',
    company: 'Entreprise',
    agency: 'Agence',
    other: 'Autre',
  },
};
