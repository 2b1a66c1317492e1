export const cvDetail = {
  title: 'CV',
  available: 'Available',
  noLongerAvailable: 'No longer available',
  lastActive: 'active {{timeAgo}}',
  verifiedShifts_one: '{{count}} shift confirmed by a verified business',
  verifiedShifts_other: '{{count, number}} shifts confirmed by verified businesses',
  share: 'Share this CV',
  shareTitle: '{{name}}’s CV',
  linkCopied: 'Link copied',
  sections: {
    availability: 'Availability',
    experience: 'Experience',
    skills: 'Skills',
    education: 'Education',
  },
  dayParts: {
    morning: 'Morning',
    afternoon: 'Afternoon',
    evening: 'Evening',
    night: 'Night',
  },
  unavailable: {
    title: 'Not available right now',
    message: 'A CV can be read only while its owner is available for work.',
    action: 'Go back',
  },
} as const;
