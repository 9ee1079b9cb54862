/** Applies the plugins to the AppDelegate.swift of the installed Expo template. */
const { execFileSync } = require('node:child_process');
const { readFileSync } = require('node:fs');
const path = require('node:path');

const { withPlugins } = require('expo/config-plugins');

const { plugins } = require('../app.config');

const PROJECT_ROOT = path.dirname(require.resolve('../package.json'));
const MODULES_DIRECTORY = path.join(PROJECT_ROOT, 'node_modules');

const TEMPLATE = execFileSync(
  'tar',
  ['-xzOf', 'expo/template.tgz', 'package/ios/HelloWorld/AppDelegate.swift'],
  { cwd: MODULES_DIRECTORY, encoding: 'utf8' },
);

const readModuleFile = (filePath) => readFileSync(path.join(MODULES_DIRECTORY, filePath), 'utf8');

const applyPlugins = async (contents) => {
  const config = withPlugins({ _internal: { projectRoot: PROJECT_ROOT } }, plugins);

  const { modResults } = await config.mods.ios.appDelegate({
    ...config,
    modRequest: {},
    modResults: { language: 'swift', contents },
  });
  return modResults.contents;
};

const getLaunchMethod = (contents) =>
  contents.match(/didFinishLaunchingWithOptions .*?\n {2}}/s)[0];

test('a release build starts the React host at launch, once the factory exists', async () => {
  const launchMethod = getLaunchMethod(await applyPlugins(TEMPLATE));

  expect(launchMethod).toMatch(
    /let factory = .*#if !DEBUG\s+factory\.rootViewFactory\.initializeReactHost\(.*#endif.*return /s,
  );
});

test('the root view is left to the scene delegate', async () => {
  expect(await applyPlugins(TEMPLATE)).not.toContain('startReactNative');
});

test('React Native declares the method that starts the host', () => {
  expect(readModuleFile('react-native/Libraries/AppDelegate/RCTRootViewFactory.h')).toMatch(
    /initializeReactHostWithLaunchOptions:.*\s+bundleConfiguration:.*\s+devMenuConfiguration:.*;/,
  );
});

test('assigning the window reports the colour scheme', async () => {
  expect(await applyPlugins(TEMPLATE)).toMatch(
    /var window: UIWindow\?\n\/\/[^\n]*\n\s+{\s+didSet {.*RCTUserInterfaceStyleDidChange,/s,
  );
});

test("expo-sqlite's directory is excluded from backups at launch", async () => {
  const [, directoryName] = readModuleFile('expo-sqlite/ios/SQLiteModule.swift').match(
    /documentDirectory\?\.appendingPathComponent\("(\w+)"\)/,
  );

  const launchMethod = getLaunchMethod(await applyPlugins(TEMPLATE));

  expect(launchMethod).toContain(`documentsDirectory.appendingPathComponent("${directoryName}")`);
  expect(launchMethod).toContain('isExcludedFromBackup = true');
});

test('a second prebuild changes nothing', async () => {
  const contents = await applyPlugins(TEMPLATE);

  expect(await applyPlugins(contents)).toBe(contents);
});

test.each(['var window: UIWindow?', 'return super.application(application, didFinishLaunching'])(
  'a template without "%s" fails the prebuild',
  async (anchorText) => {
    await expect(applyPlugins(TEMPLATE.replace(anchorText, ''))).rejects.toThrow('Failed to match');
  },
);
