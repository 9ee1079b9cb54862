const path = require('node:path');

const ROOT_DIRECTORY = path.resolve(__dirname, '../..');

module.exports = {
  ROOT_DIRECTORY,
  PREVIEW_DIRECTORY: path.join(ROOT_DIRECTORY, 'dev/dist'),
  SCREENSHOT_DIRECTORY: path.join(ROOT_DIRECTORY, 'screenshots'),
  SERVER_DIRECTORY: path.join(ROOT_DIRECTORY, 'server'),
};
