export const account = {
  privacy: 'Privacy',
  download: {
    title: 'Download my data',
    hint: 'Everything we store about you, in one file',
  },
  deletion: {
    title: 'Delete account',
    confirmTitle: 'Delete your account?',
    erased: {
      seeker:
        'Your CV, photo and XP are erased at once, and you leave every stack. This cannot be undone.',
      recruiter:
        'Your business details and everything you saved are erased at once. This cannot be undone.',
    },
    kept: 'People you talked to can read your conversation for 30 more days, without your name.',
    confirm: 'Delete for good',
    done: 'Your account has been deleted',
  },
} as const;
