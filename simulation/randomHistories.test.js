import { MODELLED_TYPES } from './model';
import { setUpServer } from './server';
import { runSimulation } from './simulate';

const FIRST_SEED = Number(process.env.FIRST_SEED);
const SEEDS = Array.from(
  { length: Number(process.env.SEED_COUNT) },
  (_, index) => FIRST_SEED + index,
);

const server = setUpServer();

const listModelledRecords = ({ recordsByType }) =>
  MODELLED_TYPES.flatMap((type) => recordsByType[type]);

describe.each(SEEDS)('seed %i', (seed) => {
  let result;

  beforeAll(async () => {
    result = await runSimulation({ baseUrl: server.url, seed });
  });

  afterAll(() => {
    result = null;
  });

  test('every phone holds the same records as a newly signed-in phone', () => {
    for (const phone of result.phones) {
      expect(phone).toEqual(result.freshPhones.find(({ userId }) => userId === phone.userId));
    }
  });

  test('every field holds the latest accepted edit', () => {
    const { model, phones } = result;

    for (const phone of phones) {
      const records = listModelledRecords(phone);
      const visibleEdits = model.edits.filter(({ id }) => model.canSee(phone.userId, id));

      for (const { id } of visibleEdits) {
        const record = records.find((candidate) => candidate.id === id);
        const values = { ...record, isDeleted: Boolean(record?.deletedAt) };
        expect(values).toMatchObject(model.getExpectedValues(id));
      }
    }
  });

  test('every edit outside the team is accepted', () => {
    const { model } = result;
    const personalEdits = model.edits.filter(({ id }) => !model.involvesTeam(id));

    expect(personalEdits.filter(({ status }) => status !== 'applied')).toEqual([]);
  });

  test('nobody holds a record that they may not see', () => {
    const { model, phones } = result;

    for (const phone of phones) {
      const hiddenRecords = listModelledRecords(phone).filter(
        ({ id }) => !model.canSee(phone.userId, id),
      );
      expect(hiddenRecords).toEqual([]);
      expect(phone.recordsByType.team).toHaveLength(model.isInTeam(phone.userId) ? 1 : 0);
    }
  });

  test('no response carries a record that its receiver may not see', () => {
    expect(result.leakedRecords).toEqual([]);
  });

  test('the server answers no request with an error of its own', () => {
    expect(result.serverErrors).toEqual([]);
  });
});
