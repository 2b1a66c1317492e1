export const welcome = {
  title: 'Welcome',
  headline: 'Good people, available now.',
  tagline: 'Hourly and flexible work near you. Free for businesses and for job seekers.',
  recruiterHint: 'Browse CVs, no account needed',
  seekerHint: 'Build your CV in a minute',
  illustration: {
    available: 'Available',
    waiter: 'Waiter · Lyon',
    cook: 'Cook · Paris',
    barista: 'Barista · Lille',
  },
} as const;
