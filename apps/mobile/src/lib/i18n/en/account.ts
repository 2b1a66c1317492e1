export const account = {
  privacy: 'Privacy',
  security: 'Security',
  devices: {
    title: 'Signed-in devices',
    introduction: 'Sign out any device that you have lost or don’t recognise.',
    onlyDevice: 'You are signed in here and nowhere else.',
    name: '{{client}} on {{system}}',
    unknown: 'Unknown device',
    current: 'This device',
    lastUse: 'Last used {{time}}',
    signOutOne: 'Sign out {{name}}',
    signOutOthers: 'Sign out all other devices',
    confirmOne: 'Sign out {{name}}?',
    confirmOthers: 'Sign out all other devices?',
    confirmMessage:
      'Messages and notifications stop there at once. Changes that were not synced are lost.',
    confirm: 'Sign out',
    done: 'Signed out',
  },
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
