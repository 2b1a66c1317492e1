export const legal = {
  about: 'About',
  titles: {
    terms: 'Terms of use',
    privacy: 'Privacy notice',
    credits: 'Credits',
    contact: 'Contact',
  },
  consent:
    'By creating an account, you confirm that you are {{age}} or older, accept the <terms>terms of use</terms> and have read the <privacy>privacy notice</privacy>.',
} as const;
