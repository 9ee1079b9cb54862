import { useTranslation } from 'react-i18next';

import { useFocusTasksQuery, useStartFocusMutation } from '../../hooks/focusQueries';
import { useFormatters } from '../../hooks/useFormatters';
import OptionSheet from '../common/OptionSheet';

/** Starts a session on the chosen task, or moves the active `session` to it. */
const FocusTaskSheet = ({ isVisible, session, onClose }) => {
  const { t } = useTranslation();
  const { formatRelativeDate } = useFormatters();
  const { data: tasks } = useFocusTasksQuery({ isEnabled: isVisible });
  const startFocus = useStartFocusMutation();

  const taskOptions = (tasks ?? []).map((task) => ({
    value: task.id,
    label: task.title,
    description: formatRelativeDate(task.dueDate),
    icon: 'ellipse-outline',
  }));
  const noTaskOption = { value: null, label: t('focus.taskSheet.noTask'), icon: 'hourglass' };

  return (
    <OptionSheet
      isVisible={isVisible && tasks !== undefined}
      title={t('focus.taskSheet.title')}
      subtitle={t(taskOptions.length > 0 ? 'focus.taskSheet.subtitle' : 'focus.taskSheet.empty')}
      options={[...taskOptions, noTaskOption]}
      value={session?.taskId}
      onSelect={(taskId) => startFocus.mutate(taskId)}
      onClose={onClose}
    />
  );
};

export default FocusTaskSheet;
