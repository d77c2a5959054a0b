export const common = {
  appName: 'Mandarin Reading Study',
  back: 'Back',
  close: 'Close',
  cancel: 'Cancel',
  retry: 'Try again',
  loading: 'Loading',
  learned: 'learned',
  level: 'HSK {{level}}',
  goHome: 'Go to Home',
  notFound: 'There is nothing at this address.',
  loadFailed: 'This could not be loaded.',
  saveFailed: 'That could not be saved. Check that the device has free space.',
} as const;
