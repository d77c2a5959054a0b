export const shell = {
  tabs: { index: 'Home', read: 'Read', characters: 'Characters', search: 'Search' },
  openElsewhere: 'The app is open in another tab. Close that tab and it will continue here.',
  insecurePage: 'This browser gives the app no storage here. Open it over HTTPS or on localhost, and allow site data.',
  crashed: 'Something went wrong on this screen. Your progress is safe.',
  updateReady: 'A new version is ready.',
  update: 'Update',
  contentFault: {
    missing: 'The app’s content could not be found. Check your connection. Your progress is safe.',
    damaged: 'The app’s content is incomplete or damaged. Your progress is safe.',
    'other-version': 'The content was made for another version of the app. Update the app. Your progress is safe.',
  },
} as const;
