export const catalog = {
  activity: {
    title: 'Activity',
    search: 'Search activities',
    empty: 'Try another word for this job, or clear the search to browse by sector.',
  },
  city: {
    title: 'City',
    search: 'Search cities',
    empty: 'Check the spelling, or try the nearest larger town.',
  },
  noMatch: 'No match',
  selection: '{{selectedCount}} of {{maxCount}} chosen',
  selectionFull: '{{selectedCount}} of {{maxCount}} chosen. Remove one to add another.',
  nearMe: {
    label: 'Near me',
    denied: 'Location is turned off for this app. Allow it in your settings, or type a city.',
    failed: 'Your location could not be found. Try again, or type a city.',
  },
} as const;
