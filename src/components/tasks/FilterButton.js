import { useTranslation } from 'react-i18next';

import { countActiveFilters } from '../../domain/taskFilters';
import { useTaskFilterStore } from '../../store/taskFilterStore';
import IconButton from '../common/IconButton';

/** Opens the filter sheet. It is filled while a filter is active. */
const FilterButton = (buttonProps) => {
  const { t } = useTranslation();
  const count = useTaskFilterStore((state) => countActiveFilters(state.filters));

  return (
    <IconButton
      icon={count > 0 ? 'options' : 'options-outline'}
      label={count > 0 ? t('tasks.filters.buttonWithCount', { count }) : t('tasks.filters.title')}
      variant={count > 0 ? 'solid' : 'surface'}
      {...buttonProps}
    />
  );
};

export default FilterButton;
