import { memo } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { PRIORITIES } from '../../domain/tasks';
import { usePalette } from '../../hooks/usePalette';
import SegmentedControl from '../common/SegmentedControl';
import { getPriorityStyle } from '../tasks/priorityStyles';

const PriorityControl = () => {
  const { t } = useTranslation();
  const palette = usePalette();
  const { field } = useController({ name: 'priority' });
  const options = PRIORITIES.map((value) => ({
    value,
    label: t(`tasks.priorities.${value}`),
    ...getPriorityStyle(value, palette),
  }));

  return (
    <SegmentedControl
      label={t('tasks.editor.priority')}
      options={options}
      value={field.value}
      onChange={field.onChange}
    />
  );
};

export default memo(PriorityControl);
