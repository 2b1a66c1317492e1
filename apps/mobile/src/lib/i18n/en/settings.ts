export const settings = {
  title: 'Settings',
  account: {
    title: 'Account',
    seeker: 'Job seeker account',
    recruiter: 'Recruiter account',
    signIn: 'Sign in',
    signInHint: 'To contact candidates or publish your CV',
    signOut: 'Sign out',
  },
  language: {
    title: 'Language',
  },
} as const;
