const { LAUNCH_RETURN_PATTERN, withAppDelegateCode } = require('./withAppDelegateCode');

/**
 * Runs at every launch, because with scenes `applicationState` is `.background` in all of them.
 * A debug build is excluded: expo-dev-launcher chooses its bundle and creates its own host.
 *
 * `RCTDevMenuConfiguration.default()` returns nil in a release build, so passing it to this
 * non-optional parameter would trap. A release build does not read the value.
 */
const START_HOST_CODE = `\
#if !DEBUG
    factory.rootViewFactory.initializeReactHost(
      launchOptions: launchOptions,
      bundleConfiguration: factory.bundleConfiguration,
      devMenuConfiguration: RCTDevMenuConfiguration())
#endif`;

/**
 * React Native reads the colour scheme when the host starts, which can be hours before a scene
 * connects. The scene delegate assigns `window` before it creates the root view.
 */
const WINDOW_OBSERVER_CODE = `\
  {
    didSet {
      guard let traitCollection = window?.windowScene?.traitCollection else { return }

      NotificationCenter.default.post(
        name: NSNotification.Name.RCTUserInterfaceStyleDidChange,
        object: self,
        userInfo: [RCTUserInterfaceStyleDidChangeNotificationTraitCollectionKey: traitCollection])
    }
  }`;

/**
 * Starts JavaScript at launch on iOS, with no view. Expo starts it only when a scene connects,
 * and a notification action can launch the app with no scene. A later scene reuses the host.
 */
const withBackgroundLaunch = (config) => {
  const configWithHost = withAppDelegateCode(config, {
    tag: 'daytile-react-host',
    code: START_HOST_CODE,
    anchor: LAUNCH_RETURN_PATTERN,
  });

  return withAppDelegateCode(configWithHost, {
    tag: 'daytile-window-observer',
    code: WINDOW_OBSERVER_CODE,
    anchor: /var window: UIWindow\?$/,
    lineOffset: 1,
  });
};

module.exports = withBackgroundLaunch;
