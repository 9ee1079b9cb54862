import { useTranslation } from 'react-i18next';

import { STATUSES } from '../../domain/tasks';
import OptionSheet from '../common/OptionSheet';
import { STATUS_ICONS, STATUS_TONES } from '../teams/statusStyles';

/** Moves `task` to another column without dragging. It is open while `task` is defined. */
const MoveTaskSheet = ({ task, onMove, onClose }) => {
  const { t } = useTranslation();
  const options = STATUSES.filter((status) => status !== task?.status).map((status) => ({
    value: status,
    label: t('teams.board.moveTo', { status: t(`tasks.statuses.${status}`) }),
    icon: STATUS_ICONS[status],
    tone: STATUS_TONES[status],
  }));

  return (
    <OptionSheet
      isVisible={Boolean(task)}
      title={task?.title}
      options={options}
      onSelect={(status) => onMove({ taskId: task.id, status })}
      onClose={onClose}
    />
  );
};

export default MoveTaskSheet;
