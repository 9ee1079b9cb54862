const { execFileSync } = require('node:child_process');

const { PREVIEW_DIRECTORY, ROOT_DIRECTORY } = require('./paths');

/** Exports the browser preview in production mode. REUSE_PREVIEW=1 keeps the last export. */
const buildPreview = () => {
  if (process.env.REUSE_PREVIEW) return;

  const exportArguments = ['--platform', 'web', '--no-minify', '--output-dir', PREVIEW_DIRECTORY];
  execFileSync('npx', ['expo', 'export', ...exportArguments, 'dev'], {
    cwd: ROOT_DIRECTORY,
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    stdio: ['ignore', 'ignore', 'inherit'],
  });
};

module.exports = buildPreview;
