export const documents = {
  import: {
    title: 'Import a CV',
    heading: 'Already have a CV?',
    description:
      'We read it and show you a draft to check. Nothing is saved until you confirm, and we don’t keep the file.',
    chooseFile: 'Choose a file',
    formats: 'PDF, Word, text or JSON Resume, up to 10\u00a0MB',
    pasteLabel: 'Or paste its text',
    readText: 'Read the pasted text',
    nothingNew: 'We found nothing to add to your CV in this document.',
  },
  review: {
    title: 'Check your draft',
    description:
      'Nothing is saved yet. Correct what we misread, and switch off what you don’t want.',
    adds: 'Adds',
    wouldAdd: 'Would add',
    replaces: 'Replaces',
    wouldReplace: 'Would replace',
    skipped: 'Stays as it is',
    edit: 'Correct: {{section}}',
    check: 'Check: {{section}}',
    save_one: 'Save {{count}} section',
    save_other: 'Save {{count}} sections',
    issues: {
      incomplete: 'Some details are missing. Complete them, or remove those entries.',
      tooMany: 'That is more than this section holds. Choose what to keep.',
      approximateDates: 'Some dates have no month in your document. Please check them.',
    },
  },
  export: {
    title: 'Share or print my CV',
    description: 'A PDF to hand in, with a QR code that opens your live CV.',
    descriptionWithPhone:
      'A PDF to hand in, with your phone number and a QR code that opens your live CV.',
    hidden: 'Your CV is hidden. The QR code works only while it is visible.',
    language: 'Language',
    languageHint: 'What you wrote yourself is not translated.',
    languages: {
      fr: 'French',
      en: 'English',
    },
    pdf: 'Get the PDF',
    json: 'Get a JSON Resume file',
  },
} as const;
