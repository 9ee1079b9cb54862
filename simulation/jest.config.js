const { transformIgnorePatterns } = require('../jest.config').projects[0];

module.exports = {
  rootDir: '..',
  roots: ['<rootDir>/simulation'],
  transformIgnorePatterns,
  testTimeout: 120_000,
};
