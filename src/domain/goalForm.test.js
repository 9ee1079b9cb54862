import { goalFormSchema, toGoalFormValues } from './goalForm';

const parseForm = (values) =>
  goalFormSchema.safeParse({ ...toGoalFormValues(), title: 'Run', target: '100', ...values });

test.each([
  ['42,5', 42.5],
  [' 42.25 ', 42.25],
  ['10,000', 10_000],
  ['10 000', 10_000],
  ['1,250.50', 1250.5],
])('the target "%s" is %d', (target, expectedTarget) => {
  expect(parseForm({ target }).data).toMatchObject({ target: expectedTarget, current: 0 });
});

test.each([
  [{ title: '  ' }, 'titleRequired'],
  [{ target: '' }, 'notANumber'],
  [{ target: 'ten' }, 'notANumber'],
  [{ target: '0' }, 'targetNotPositive'],
  [{ target: '10.000' }, 'tooManyDecimals'],
  [{ target: '1000000001' }, 'targetTooLarge'],
  [{ current: '-1' }, 'negative'],
  [{ current: '100.5' }, 'aboveTarget'],
])('%j is refused with %s', (values, errorKey) => {
  expect(parseForm(values).error.issues[0].message).toBe(`goals.errors.${errorKey}`);
});
