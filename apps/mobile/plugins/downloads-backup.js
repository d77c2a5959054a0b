const { withAppDelegate } = require('expo/config-plugins');

const END_OF_LAUNCH = '    return super.application(application, didFinishLaunchingWithOptions: launchOptions)';

// Apple asks that what can be downloaded again stay out of iCloud backups, and expo-file-system has no call for it.
// The folder is the one in src/lib/content/part-shelf.ts.
const EXCLUSION = `\
    if let documents = FileManager.default.urls(for: .documentDirectory, in: .userDomainMask).first {
      var downloads = documents.appendingPathComponent("content", isDirectory: true)
      var values = URLResourceValues()
      values.isExcludedFromBackup = true
      try? FileManager.default.createDirectory(at: downloads, withIntermediateDirectories: true)
      try? downloads.setResourceValues(values)
    }

`;

module.exports = (config) =>
  withAppDelegate(config, (delegate) => {
    const { contents } = delegate.modResults;
    if (contents.includes(EXCLUSION)) return delegate;
    if (!contents.includes(END_OF_LAUNCH)) throw new Error('plugins/downloads-backup.js does not fit this AppDelegate');
    delegate.modResults.contents = contents.replace(END_OF_LAUNCH, EXCLUSION + END_OF_LAUNCH);
    return delegate;
  });
