const { copyFile, mkdir } = require('node:fs/promises');
const path = require('node:path');

const { withDangerousMod } = require('expo/config-plugins');

/** Notifee takes its Android status-bar icon by resource name, and has no plugin that adds one. */
const withNotificationIcon = (config) =>
  withDangerousMod(config, [
    'android',
    async (modConfig) => {
      const { projectRoot, platformProjectRoot } = modConfig.modRequest;
      const outputDirectory = path.join(platformProjectRoot, 'app/src/main/res/drawable-xxxhdpi');

      await mkdir(outputDirectory, { recursive: true });
      await copyFile(
        path.join(projectRoot, 'assets/notification-icon.png'),
        path.join(outputDirectory, 'notification_icon.png'),
      );
      return modConfig;
    },
  ]);

module.exports = withNotificationIcon;
