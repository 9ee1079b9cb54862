const BUNDLE_IDENTIFIER = 'app.daytile';
const CANVAS_COLOURS = { light: '#EFF7EE', dark: '#0B130F' };

module.exports = {
  name: 'Daytile',
  slug: 'daytile',
  scheme: 'daytile',
  version: require('./package.json').version,
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  ios: {
    bundleIdentifier: BUNDLE_IDENTIFIER,
    usesAppleSignIn: true,
    config: { usesNonExemptEncryption: false },
  },
  android: {
    package: BUNDLE_IDENTIFIER,
    // A cloud backup would hand the planner database to a third party.
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/monochrome-icon.png',
      backgroundColor: '#1B7542',
    },
    permissions: ['POST_NOTIFICATIONS', 'SCHEDULE_EXACT_ALARM'],
    blockedPermissions: [
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.WRITE_EXTERNAL_STORAGE',
      'android.permission.SYSTEM_ALERT_WINDOW',
    ],
  },
  plugins: [
    'expo-apple-authentication',
    // The app is English only, and its drag geometry assumes a left-to-right layout.
    ['expo-localization', { supportsRTL: false }],
    '@react-native-community/datetimepicker',
    ['expo-secure-store', { faceIDPermission: false, configureAndroidBackup: false }],
    [
      'expo-image-picker',
      {
        photosPermission: 'Daytile uses the photo that you choose as your profile picture.',
        cameraPermission: false,
        microphonePermission: false,
      },
    ],
    [
      'expo-splash-screen',
      {
        image: './assets/splash-icon.png',
        imageWidth: 120,
        backgroundColor: CANVAS_COLOURS.light,
        dark: { backgroundColor: CANVAS_COLOURS.dark },
      },
    ],
    [
      'expo-build-properties',
      {
        ios: { enableSceneSupport: true },
        android: { extraMavenRepos: ['../../node_modules/@notifee/react-native/android/libs'] },
      },
    ],
    './plugins/withBackgroundLaunch',
    './plugins/withBackupExclusion',
    './plugins/withNotificationIcon',
  ],
};
