import i18n from '../locales';
import { createFormatters } from './formatters';
import { parseRule } from './recurrencePattern';
import { describePattern } from './recurrenceText';

const TODAY = '2027-01-12';
const { t } = i18n;
const context = { t, ...createFormatters({ t, today: TODAY, timezone: 'UTC', firstWeekday: 1 }) };

test.each([
  ['FREQ=DAILY', 'Every day'],
  ['FREQ=DAILY;INTERVAL=3;UNTIL=20280630T235959', 'Every 3 days, until 30 Jun 2028'],
  ['FREQ=WEEKLY', 'Every Tuesday'],
  ['FREQ=WEEKLY;BYDAY=MO,TU,WE,TH,FR', 'Every weekday'],
  ['FREQ=WEEKLY;BYDAY=SU,SA', 'Every Sat, Sun'],
  ['FREQ=WEEKLY;INTERVAL=2;BYDAY=MO,TH', 'Every 2 weeks on Mon, Thu'],
  ['FREQ=MONTHLY;BYMONTHDAY=28,29,30;BYSETPOS=-1', 'Every month on day 30'],
  ['FREQ=MONTHLY;BYMONTHDAY=-1', 'Every month on the last day'],
  ['FREQ=MONTHLY;BYDAY=-1FR', 'Every month on the last Friday'],
  ['FREQ=YEARLY;BYMONTH=2;BYMONTHDAY=28,29;BYSETPOS=-1', 'Every year on 29 February'],
])('%s reads "%s"', (rule, expectedText) => {
  expect(describePattern(parseRule(rule, TODAY), context)).toBe(expectedText);
});
