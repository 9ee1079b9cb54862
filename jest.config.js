const expoPreset = require('jest-expo/jest-preset');

/** uuid and react-error-boundary ship only ES modules, which Jest must transform. */
const [nodeModulesPattern, ...otherPatterns] = expoPreset.transformIgnorePatterns;
const transformIgnorePatterns = [
  nodeModulesPattern.replace('(?!(', '(?!(uuid|react-error-boundary|@shopify/flash-list|'),
  ...otherPatterns,
];

/** Jest 29 resolves chrono-node's './*' export with the wrong pattern. */
const moduleNameMapper = { '^chrono-node/en$': require.resolve('chrono-node/en') };

/** These layers import no React Native code, so one run in Node covers both platforms. */
const LOGIC_DIRECTORIES = ['domain', 'repositories', 'sync'].map(
  (name) => `<rootDir>/src/${name}/`,
);

const createPlatformProject = (platform) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  roots: ['<rootDir>/src', '<rootDir>/dev'],
  testPathIgnorePatterns: LOGIC_DIRECTORIES,
  moduleNameMapper,
  transformIgnorePatterns,
  setupFilesAfterEnv: ['<rootDir>/src/testing/setupPlatform.js'],
});

module.exports = {
  testTimeout: 60_000,
  projects: [
    {
      displayName: 'logic',
      roots: [...LOGIC_DIRECTORIES, '<rootDir>/plugins/'],
      moduleNameMapper,
      transformIgnorePatterns,
    },
    createPlatformProject('ios'),
    createPlatformProject('android'),
  ],
};
