export const insights = {
  title: 'Your visibility',
  link: 'Views and calls',
  views: {
    summary_one: '{{count, number}} view in the last 7 days',
    summary_other: '{{count, number}} views in the last 7 days',
    chart: 'Views per day',
    day_one: '{{date}}: {{count, number}} view',
    day_other: '{{date}}: {{count, number}} views',
    note: 'Each visitor counts once a day, and stays anonymous. Your own visits don’t count.',
  },
  reveals: {
    title: 'Who was given your number',
    empty: 'No recruiter has been given your number recently.',
    unnamed: 'Recruiter with no business name',
    verified: 'Verified',
    settings: 'Change my phone settings',
  },
  preview: {
    link: 'See my CV as recruiters do',
    title: 'What recruiters see',
    visible: 'Anyone can read this. Phone numbers and emails in your text are masked.',
    hidden: 'Your CV is hidden. Only recruiters you have answered can still read it.',
    missingName: 'First name',
  },
  ranking: {
    title: 'How ranking works',
    order: {
      title: 'The most XP comes first',
      text: 'Each activity and city has its own stack, with only the people who are available.',
    },
    ties: {
      title: 'Recent activity breaks ties',
      text: 'With equal XP, whoever used the app last comes first. After that, a random account number decides.',
    },
    fairness: {
      title: 'Rank cannot be bought',
      text: 'There is no paid boost. The rules below are the same for everyone.',
    },
    points: 'Your XP',
    perItem: '{{xp, number}} XP each, up to {{maxAwardCount}}',
    streak: 'Streak rewards',
    streakRule: '{{xp, number}} XP for {{dayCount}} days in a row, up to {{maxAwardCount}} times',
    bonus: 'Other rewards',
    bonusRule: 'Granted by our team, never sold',
    note: 'Emptying a section removes its XP. If the rules change, every CV is scored again, and rewards are kept.',
  },
} as const;
