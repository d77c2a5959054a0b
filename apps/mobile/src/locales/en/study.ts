export const study = {
  damaged: 'Some damaged records were set aside. The rest of your progress has loaded.',
  newerFormat: 'Your progress was saved by a newer version of the app. Update the app. Nothing has been changed.',
  unreadable: 'Your progress could not be opened. Check that the device has free space. Nothing has been changed.',
  stage: 'Stage {{stage}}',
  newCard: 'New',
} as const;
