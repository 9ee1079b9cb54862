const appConfig = require('../app.config');

module.exports = {
  ...appConfig,
  platforms: [...appConfig.platforms, 'web'],
  icon: '../assets/icon.png',
  // Native projects are generated from the root configuration, whose paths these plugins use.
  plugins: [],
  android: { package: appConfig.android.package },
  web: { output: 'single' },
};
