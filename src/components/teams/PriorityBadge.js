import { useTranslation } from 'react-i18next';

import { usePalette } from '../../hooks/usePalette';
import Badge from '../common/Badge';
import { getPriorityStyle } from '../tasks/priorityStyles';

const PriorityBadge = ({ priority }) => {
  const { t } = useTranslation();
  const { tone, icon } = getPriorityStyle(priority, usePalette());

  return <Badge icon={icon} tone={tone} label={t(`tasks.shortPriorities.${priority}`)} />;
};

export default PriorityBadge;
