import { selectRecords } from './records';

export const listCategories = (source) =>
  selectRecords(
    source,
    'SELECT data FROM category WHERE deleted_at IS NULL ORDER BY created_at, id',
  );
