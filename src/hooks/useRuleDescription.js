import { useToday } from './useClock';
import { useFormatters } from './useFormatters';
import { parseRule } from '../domain/recurrencePattern';
import { describePattern } from '../domain/recurrenceText';

/** Returns text such as "Every Tuesday", or "Never" for a null `rule`. `anchorDate` is optional. */
export const useRuleDescription = (rule, anchorDate) => {
  const context = useFormatters();
  const today = useToday();

  if (!rule) return context.t('recurrence.never');
  return describePattern(parseRule(rule, anchorDate ?? today), context);
};
