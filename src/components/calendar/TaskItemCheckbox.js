import { useTranslation } from 'react-i18next';

import { isTaskDone } from '../../domain/tasks';
import Checkbox from '../common/Checkbox';

const TaskItemCheckbox = ({ item, onToggle, ...checkboxProps }) => {
  const { t } = useTranslation();

  return (
    <Checkbox
      label={t('calendar.completeTask', { title: item.title })}
      isChecked={isTaskDone(item.task)}
      isDisabled={!item.canChangeStatus}
      onChange={() => onToggle(item.task)}
      {...checkboxProps}
    />
  );
};

export default TaskItemCheckbox;
