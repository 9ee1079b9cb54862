import { COLOUR_TONES } from '../../constants/theme';
import { joinDetails } from '../../domain/text';

/** `category` is null or undefined for an uncategorised item. */
export const getCategoryTone = (category) => COLOUR_TONES[category?.colour] ?? 'primary';

/** Returns "2 goals · 1 habit", without a part whose count is 0. */
export const describeCategoryContent = (t, { goalCount, habitCount }) => {
  const parts = [
    goalCount > 0 && t('categories.goalCount', { count: goalCount }),
    habitCount > 0 && t('categories.habitCount', { count: habitCount }),
  ];

  return joinDetails(parts) || t('categories.noContent');
};
