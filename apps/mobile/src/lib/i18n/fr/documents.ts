import type { Translation } from '../translation';

export const documents: Translation<'documents'> = {
  import: {
    title: 'Importer un CV',
    heading: 'Vous avez déjà un CV\u00a0?',
    description:
      'Nous le lisons et vous proposons un brouillon à vérifier. Rien n’est enregistré sans votre accord, et nous ne gardons pas le fichier.',
    chooseFile: 'Choisir un fichier',
    formats: 'PDF, Word, texte ou JSON Resume (10\u00a0Mo\u00a0maximum)',
    pasteLabel: 'Ou collez son texte',
    readText: 'Lire le texte collé',
    nothingNew: 'Nous n’avons rien trouvé à ajouter à votre CV dans ce document.',
  },
  review: {
    title: 'Vérifiez le brouillon',
    description:
      'Rien n’est encore enregistré. Corrigez ce qui a été mal lu et désactivez ce que vous ne voulez pas.',
    adds: 'Sera ajouté',
    wouldAdd: 'Serait ajouté',
    replaces: 'Sera remplacé',
    wouldReplace: 'Serait remplacé',
    skipped: 'Aucun changement',
    edit: 'Corriger\u00a0: {{section}}',
    check: 'Vérifier\u00a0: {{section}}',
    save_one: 'Enregistrer {{count}} rubrique',
    save_other: 'Enregistrer {{count}} rubriques',
    issues: {
      incomplete: 'Il manque des informations. Complétez-les ou retirez les lignes concernées.',
      tooMany: 'C’est trop pour cette rubrique. Choisissez ce que vous gardez.',
      approximateDates:
        'Certaines dates n’ont pas de mois dans votre document. Merci de les vérifier.',
    },
  },
  export: {
    title: 'Partager ou imprimer',
    description: 'Un PDF à remettre en main propre, avec un QR code qui ouvre votre CV à jour.',
    descriptionWithPhone:
      'Un PDF à remettre en main propre, avec votre numéro et un QR code qui ouvre votre CV à jour.',
    hidden: 'Votre CV est masqué. Le QR code ne fonctionne que s’il est visible.',
    language: 'Langue',
    languageHint: 'Les textes que vous avez écrits ne sont pas traduits.',
    languages: {
      fr: 'Français',
      en: 'Anglais',
    },
    pdf: 'Obtenir le PDF',
    json: 'Obtenir un fichier JSON Resume',
  },
};
