export const onboarding = {
  invitation: {
    title: 'Get listed in a minute',
    identity: 'Your first name',
    activities: 'The work you can do',
    locations: 'Where you can work',
    done: '{{step}}: done',
    start: 'Get started',
    resume: 'Pick up where I left off',
  },
  step: 'Step {{position}} of {{stepCount}}',
  leave: 'Finish later',
  import: 'I already have a CV',
  required: {
    identity: 'Enter your first name to continue.',
    activities: 'Choose at least one activity to continue.',
    locations: 'Choose at least one city to continue.',
  },
  rank: {
    title: 'Well done, {{name}}',
    visible: 'Recruiters can find you now',
    hidden: 'Your rank once your CV is visible',
    position: '#{{position, number}}',
    unsynced: 'Your answers are saved on this device. Your rank will appear once they are synced.',
  },
  slots: {
    hint: 'Without hours, a search for tonight won’t find you. You can fine-tune them later.',
    full: 'A CV can’t hold that many slots. Remove one choice first.',
  },
} as const;
