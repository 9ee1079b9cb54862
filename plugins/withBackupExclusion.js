const { LAUNCH_RETURN_PATTERN, withAppDelegateCode } = require('./withAppDelegateCode');

/**
 * Documents/SQLite is expo-sqlite's `defaultDatabaseDirectory`. `createDirectory` leaves an
 * existing directory unchanged, and the attribute covers every file in it, present or future.
 */
const EXCLUDE_DIRECTORY_CODE = `\
    do {
      var databaseDirectory = URL.documentsDirectory.appendingPathComponent("SQLite")
      var resourceValues = URLResourceValues()
      resourceValues.isExcludedFromBackup = true

      try FileManager.default.createDirectory(at: databaseDirectory, withIntermediateDirectories: true)
      try databaseDirectory.setResourceValues(resourceValues)
    } catch {
      NSLog("Setting isExcludedFromBackup on Documents/SQLite failed: %@", error.localizedDescription)
    }`;

/** Excludes the databases from iOS backups at each launch, as `allowBackup` does on Android. */
const withBackupExclusion = (config) =>
  withAppDelegateCode(config, {
    tag: 'daytile-backup-exclusion',
    code: EXCLUDE_DIRECTORY_CODE,
    anchor: LAUNCH_RETURN_PATTERN,
  });

module.exports = withBackupExclusion;
