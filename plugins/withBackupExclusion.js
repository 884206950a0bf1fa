const { CodeGenerator, withAppDelegate } = require('expo/config-plugins');

/**
 * Excludes `Documents/<directoryName>` from iCloud backups. iOS may purge Caches, which would lose
 * downloaded regions, and it expects data that can be downloaded again to stay out of backups.
 */
module.exports = function withBackupExclusion(config, { directoryName }) {
  const swiftSource = `    var excludedDirectory = FileManager.default
      .urls(for: .documentDirectory, in: .userDomainMask)[0]
      .appendingPathComponent("${directoryName}", isDirectory: true)
    var resourceValues = URLResourceValues()
    resourceValues.isExcludedFromBackup = true
    try? FileManager.default.createDirectory(at: excludedDirectory, withIntermediateDirectories: true)
    try? excludedDirectory.setResourceValues(resourceValues)`;

  return withAppDelegate(config, (modConfig) => {
    modConfig.modResults.contents = CodeGenerator.mergeContents({
      tag: 'backup-exclusion',
      src: modConfig.modResults.contents,
      newSrc: swiftSource,
      anchor: /let delegate = ReactNativeDelegate\(\)/,
      offset: 0,
      comment: '//',
    }).contents;
    return modConfig;
  });
};
