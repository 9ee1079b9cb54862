import { useLocalQuery } from './useLocalQuery';
import { getRecord } from '../repositories/records';

/**
 * Reads a record once for an editor. The result stays fixed while the editor is open, so that
 * comparing the form with it yields only the user's changes. It is not kept after that.
 */
export const useEditedRecordQuery = (type, id) =>
  useLocalQuery({
    queryKey: ['editedRecord', type, id],
    read: (database) => getRecord(database, type, id),
    gcTime: 0,
  });
