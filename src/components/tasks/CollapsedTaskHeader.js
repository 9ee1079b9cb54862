import { useTranslation } from 'react-i18next';

import { useDaySummary } from '../../hooks/useDaySummary';
import CollapsedHeader from '../common/CollapsedHeader';
import IconButton from '../common/IconButton';

const CollapsedTaskHeader = ({ isVisible, onAdd, onQuickAdd }) => {
  const { t } = useTranslation();
  const summary = useDaySummary();

  return (
    <CollapsedHeader isVisible={isVisible} title={t('tasks.title')} subtitle={summary}>
      <IconButton
        icon="flash-outline"
        variant="tinted"
        size={36}
        label={t('quickAdd.title')}
        onPress={onQuickAdd}
      />
      <IconButton icon="add" variant="solid" size={36} label={t('tasks.add')} onPress={onAdd} />
    </CollapsedHeader>
  );
};

export default CollapsedTaskHeader;
