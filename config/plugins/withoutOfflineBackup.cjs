const { CodeGenerator, withAppDelegate } = require('expo/config-plugins');

// src/platform/files.js names the same directory.
const SWIFT_SOURCE = `    var offlineUrl = FileManager.default.urls(for: .documentDirectory, in: .userDomainMask)[0]
      .appendingPathComponent("offline", isDirectory: true)
    var offlineValues = URLResourceValues()
    offlineValues.isExcludedFromBackup = true
    try? FileManager.default.createDirectory(at: offlineUrl, withIntermediateDirectories: true)
    try? offlineUrl.setResourceValues(offlineValues)`;

/** Excludes the offline maps from iOS backups at launch; expo-file-system has no API for it. */
module.exports = function withoutOfflineBackup(expoConfig) {
  return withAppDelegate(expoConfig, (config) => {
    config.modResults.contents = CodeGenerator.mergeContents({
      src: config.modResults.contents,
      newSrc: SWIFT_SOURCE,
      tag: 'offline-backup-exclusion',
      anchor: /return super\.application\(application, didFinishLaunchingWithOptions/,
      offset: 0,
      comment: '//',
    }).contents;
    return config;
  });
};
