export const auth = {
  title: 'Sign in',
  roles: {
    recruiter: "I'm hiring",
    seeker: "I'm looking for work",
  },
  email: {
    heading: 'What’s your email?',
    message: 'We’ll send you a code to sign in or create your account. No password needed.',
    label: 'Email address',
    placeholder: 'name@example.com',
    hint: 'Other users never see it.',
    submit: 'Send code',
  },
  code: {
    heading: 'Check your email',
    message: 'We sent a code to {{email}}.',
    label: 'Six-digit code',
    hint: 'It lasts {{minutes}} minutes. Check your spam folder too.',
    submit: 'Sign in',
    resend: 'Send a new code',
    resent: 'New code sent',
    changeEmail: 'Use another email',
  },
  role: {
    heading: 'What brings you here?',
    message: 'One last step to create your account.',
    label: 'Type of account',
    seekerDescription: 'Publish a CV and get contacted',
    recruiterDescription: 'Message and call candidates',
    warning: 'This choice is permanent. To do both, use a second email address.',
    submit: 'Create my account',
  },
  emailChange: {
    title: 'Change email',
    heading: 'What’s your new email?',
    message:
      'You currently sign in with {{email}}. We’ll send a code there, and another to the new address.',
    unchanged: 'This is already your email address.',
    codesMessage:
      'We sent a code to each address. They last {{minutes}} minutes. Check your spam folders too.',
    currentCode: 'Code sent to your current email',
    newCode: 'Code sent to your new email',
    resend: 'Send new codes',
    resent: 'New codes sent',
    submit: 'Confirm',
    done: 'Your email has been changed',
  },
} as const;
