export const onboarding = {
  title: 'Welcome',
  lead: 'Read real Chinese, look up what you meet, and review it before you forget. You can change these choices later.',
  restore: 'Restore from a file',
  restoreDetail: 'If you exported your progress before',
  start: 'Start',
} as const;
