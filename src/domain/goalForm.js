import { z } from 'zod';

import { parseDecimal } from './numbers';
import { LIMITS } from '../constants/limits';

/** With at most two decimals, a comma before three digits can only separate thousands. */
const GROUPED_NUMBER_PATTERN = /^[1-9]\d{0,2}(,\d{3})+(\.\d+)?$/;
const EXCESS_DECIMALS_PATTERN = /[.,]\d{3,}$/;

const removeGroupSeparators = (text) =>
  GROUPED_NUMBER_PATTERN.test(text) ? text.replaceAll(',', '') : text;

const amountSchema = z
  .string()
  .trim()
  .transform(removeGroupSeparators)
  .refine((text) => !EXCESS_DECIMALS_PATTERN.test(text), 'goals.errors.tooManyDecimals')
  .transform(parseDecimal)
  .pipe(z.number('goals.errors.notANumber').min(0, 'goals.errors.negative'));

/** Returns the schema of a value typed into the stepper. */
export const createProgressSchema = (target) =>
  amountSchema.refine((current) => current <= target, 'goals.errors.aboveTarget');

export const goalFormSchema = z
  .object({
    title: z
      .string()
      .trim()
      .min(1, 'goals.errors.titleRequired')
      .max(LIMITS.titleLength, 'goals.errors.titleTooLong'),
    target: amountSchema
      .refine((target) => target > 0, 'goals.errors.targetNotPositive')
      .refine((target) => target <= LIMITS.goalTarget, 'goals.errors.targetTooLarge'),
    current: z
      .string()
      .transform((text) => text.trim() || '0')
      .pipe(amountSchema),
    unit: z.string().trim().max(LIMITS.goalUnitLength, 'goals.errors.unitTooLong'),
    deadline: z.string().nullable(),
    categoryId: z.string().nullable(),
  })
  .refine(({ current, target }) => current <= target, {
    path: ['current'],
    message: 'goals.errors.aboveTarget',
  });

/** `goal` is undefined for a new goal. */
export const toGoalFormValues = (goal, formatNumber) => ({
  title: goal?.title ?? '',
  target: goal ? formatNumber(goal.target) : '',
  current: goal ? formatNumber(goal.current) : '',
  unit: goal?.unit ?? '',
  deadline: goal?.deadline ?? null,
  categoryId: goal?.categoryId ?? null,
});
