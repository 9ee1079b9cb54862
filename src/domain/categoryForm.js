import { z } from 'zod';

import { LIMITS } from '../constants/limits';

const hasName = (categories, name) =>
  categories.some((category) => category.name.toLowerCase() === name.toLowerCase());

/** `otherCategories` excludes the category being edited. */
export const createCategorySchema = (otherCategories) =>
  z.object({
    name: z
      .string()
      .trim()
      .min(1, 'categories.errors.nameRequired')
      .max(LIMITS.categoryNameLength, 'categories.errors.nameTooLong')
      .refine((name) => !hasName(otherCategories, name), 'categories.errors.nameInUse'),
    colour: z.string(),
  });

/** Returns the first of `colours` that no category has, or repeats them in order. */
export const suggestColour = (categories, colours) =>
  colours.find((colour) => categories.every((category) => category.colour !== colour)) ??
  colours[categories.length % colours.length];
