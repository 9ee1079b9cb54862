import { useTranslation } from 'react-i18next';

import { useEditedRecordQuery } from '../../hooks/useEditedRecordQuery';
import EditorPlaceholder from '../common/EditorPlaceholder';
import EmptyState from '../common/EmptyState';

/** Renders `children(record)` once the record has loaded, and an editor frame until then. */
const EditedRecordLoader = ({ type, id, title, children }) => {
  const { t } = useTranslation();
  const query = useEditedRecordQuery(type, id);

  if (query.data) return children(query.data);

  return (
    <EditorPlaceholder title={title} query={query}>
      <EmptyState icon="trash" tone="neutral" title={t('goals.missing')} />
    </EditorPlaceholder>
  );
};

export default EditedRecordLoader;
