/** Exports the iOS and Android Hermes bundles, and fails if either holds development code. */
const { execFileSync } = require('node:child_process');
const { mkdtempSync, readdirSync, readFileSync, rmSync, statSync } = require('node:fs');
const { tmpdir } = require('node:os');
const path = require('node:path');

const PLATFORMS = ['ios', 'android'];
const DEVELOPMENT_SOURCE_PATTERN = /^\/?(dev|e2e|src\/testing)\//;

const exportBundles = (outputDirectory) => {
  const platformArguments = PLATFORMS.flatMap((platform) => ['--platform', platform]);

  execFileSync(
    'npx',
    ['expo', 'export', ...platformArguments, '--source-maps', '--output-dir', outputDirectory],
    {
      env: { ...process.env, EXPO_PUBLIC_API_URL: 'https://api.example.com' },
      stdio: ['ignore', 'ignore', 'inherit'],
    },
  );
};

const checkBundle = (outputDirectory, platform) => {
  const bundleDirectory = path.join(outputDirectory, '_expo/static/js', platform);
  const bundleName = readdirSync(bundleDirectory).find((name) => name.endsWith('.hbc'));
  const bundlePath = path.join(bundleDirectory, bundleName);
  const { sources } = JSON.parse(readFileSync(`${bundlePath}.map`, 'utf8'));

  // Proves that paths in the source map have the form that the pattern expects.
  if (!sources.some((source) => /^\/?src\/screens\//.test(source))) {
    throw new Error(`The ${platform} source map lists no file of src/screens`);
  }

  const developmentSources = sources.filter((source) => DEVELOPMENT_SOURCE_PATTERN.test(source));
  if (developmentSources.length > 0) {
    throw new Error(`The ${platform} bundle contains ${developmentSources.join(', ')}`);
  }

  const megabyteCount = (statSync(bundlePath).size / 1e6).toFixed(1);
  console.log(`${platform}: ${megabyteCount} MB of Hermes bytecode, none of it from dev/`);
};

const outputDirectory = mkdtempSync(path.join(tmpdir(), 'daytile-export-'));
try {
  exportBundles(outputDirectory);
  PLATFORMS.forEach((platform) => checkBundle(outputDirectory, platform));
} finally {
  rmSync(outputDirectory, { recursive: true });
}
