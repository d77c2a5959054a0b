export const study = {
  damaged: 'Some damaged records were set aside. The rest of your progress has loaded.',
  newerFormat: 'Your progress was saved by a newer version of the app. Update the app. Nothing has been changed.',
  unreadable: 'Your progress could not be opened. Check that the device has free space. Nothing has been changed.',
  script: { label: 'Script', simplified: 'Simplified', traditional: 'Traditional' },
  startLevel: {
    label: 'Starting HSK level',
    hint: 'New cards begin here. HSK 1 is for complete beginners.',
    paid: 'HSK {{level}}, paid plan',
    locked: 'HSK {{level}} is part of the paid plan, so your new cards begin at HSK {{open}}.',
    seePlans: 'See plans',
  },
  dailyGoal: {
    label: 'Daily goal',
    hint: 'Cards a day, from {{min}} to {{max}}.',
    refused: 'Enter a whole number from {{min}} to {{max}}.',
  },
} as const;
