import { useLocalMutation } from './useLocalMutation';
import { useLocalQuery } from './useLocalQuery';
import { listCategories } from '../repositories/categories';
import { createRecord, updateRecord } from '../repositories/records';

export const useCategoriesQuery = () =>
  useLocalQuery({ queryKey: ['category', 'list'], read: listCategories });

/** Takes `{ categoryId, changes }`. Without `categoryId` it creates a category. */
export const useSaveCategoryMutation = () =>
  useLocalMutation((transaction, { categoryId, changes }) =>
    categoryId
      ? updateRecord(transaction, 'category', categoryId, changes)
      : createRecord(transaction, 'category', changes),
  );
