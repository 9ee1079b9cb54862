import { useTranslation } from 'react-i18next';

import { RADII } from '../../constants/theme';
import { useEditedRecordQuery } from '../../hooks/useEditedRecordQuery';
import EditorScreen from '../common/EditorScreen';
import EmptyState from '../common/EmptyState';
import ErrorState from '../common/ErrorState';
import Skeleton from '../common/Skeleton';

/** Renders `children(record)` once the record has loaded, and an editor frame until then. */
const EditedRecordLoader = ({ type, id, title, children }) => {
  const { t } = useTranslation();
  const { data: record, isError, refetch } = useEditedRecordQuery(type, id);

  if (record) return children(record);

  return (
    <EditorScreen title={title}>
      {isError && <ErrorState onRetry={refetch} />}
      {record === null && <EmptyState icon="trash" tone="neutral" title={t('goals.missing')} />}
      {record === undefined && !isError && <Skeleton count={3} height={96} radius={RADII.card} />}
    </EditorScreen>
  );
};

export default EditedRecordLoader;
