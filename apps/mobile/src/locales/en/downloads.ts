export const downloads = {
  offer: '{{what}}: download once, then use offline.',
  size: '{{size}} MB',
  sizeSoFar: '{{received}} of {{size}} MB',
  progress: 'Download of {{what}}',
  step: { download: 'Download', resume: 'Resume', pause: 'Pause', retry: 'Retry' },
  failed: 'Download failed, retry',
  fault: {
    network: 'Check your connection. It will go on from where it stopped.',
    'other-version': 'The server has content for another version of the app. Update the app.',
    damaged: 'What arrived was damaged, so it will start again.',
    storage: 'It could not be saved. Check that the device has free space.',
    'no-server': 'This copy of the app was built without a server address.',
  },
} as const;
