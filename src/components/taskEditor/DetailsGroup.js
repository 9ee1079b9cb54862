import { memo } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import TagsRow from './TagsRow';
import { STATUSES } from '../../domain/tasks';
import { useTaskFormFields } from '../../hooks/useTaskFormFields';
import FormGroup from '../common/FormGroup';
import OptionRow from '../common/OptionRow';
import TaskTeamRows from '../teams/TaskTeamRows';

const TEAM_FIELD_NAMES = ['teamId', 'assigneeId', 'responsibilityRole'];

/** Status, team and tags. `task` is the stored task, if there is one. */
const DetailsGroup = ({ task }) => {
  const { t } = useTranslation();
  const { field: status } = useController({ name: 'status' });
  const team = useTaskFormFields(TEAM_FIELD_NAMES);

  return (
    <FormGroup>
      <OptionRow
        icon="checkmark-circle"
        tone="event"
        label={t('tasks.editor.status')}
        options={STATUSES.map((value) => ({ value, label: t(`tasks.statuses.${value}`) }))}
        value={status.value}
        onChange={status.onChange}
      />
      <TaskTeamRows value={team.values} task={task} onChange={team.setValues} />
      <TagsRow />
    </FormGroup>
  );
};

export default memo(DetailsGroup);
