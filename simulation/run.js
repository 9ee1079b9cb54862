/** Usage: npm run test:sync -- [--seeds 20] [--first-seed 1] */
const path = require('node:path');
const { parseArgs } = require('node:util');

const { run: runJest } = require('jest');

const { values } = parseArgs({
  options: {
    seeds: { type: 'string', default: '20' },
    'first-seed': { type: 'string', default: '1' },
  },
});

process.env.SEED_COUNT = values.seeds;
process.env.FIRST_SEED = values['first-seed'];
runJest(['--runInBand', '--config', path.join(__dirname, 'jest.config.js')]);
