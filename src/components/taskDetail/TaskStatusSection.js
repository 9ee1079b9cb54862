import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { STATUSES } from '../../domain/tasks';
import { useMoveTask } from '../../hooks/teamMutations';
import AppText from '../common/AppText';
import Icon from '../common/Icon';
import SectionHeader from '../common/SectionHeader';
import SegmentedControl from '../common/SegmentedControl';
import { STATUS_ICONS } from '../teams/statusStyles';

/** The status control, and what the user's role may not change. */
const TaskStatusSection = ({ task, rights, isReadOnly }) => {
  const { t } = useTranslation();
  const moveTask = useMoveTask();
  const options = STATUSES.map((status) => ({
    value: status,
    label: t(`tasks.statuses.${status}`),
    icon: status === task.status ? STATUS_ICONS[status] : undefined,
  }));

  const handleChange = (status) => {
    if (status !== task.status) moveTask({ taskId: task.id, status });
  };

  return (
    <View style={styles.section}>
      <SectionHeader title={t('teams.task.status')} />
      <SegmentedControl
        label={t('teams.task.status')}
        options={options}
        value={task.status}
        isSolid={rights.canChangeStatus}
        isDisabled={!rights.canChangeStatus}
        onChange={handleChange}
      />
      {!rights.canEdit && !isReadOnly && (
        <View style={styles.note}>
          <Icon name="lock-closed-outline" size={14} color="textSecondary" />
          <AppText variant="caption" color="textSecondary" style={styles.noteText}>
            {t(rights.canChangeStatus ? 'teams.task.detailsLocked' : 'teams.task.statusLocked')}
          </AppText>
        </View>
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  section: { gap: 6 },
  note: { flexDirection: 'row', gap: 6, paddingHorizontal: 4, paddingTop: 2 },
  noteText: { flex: 1 },
});

export default TaskStatusSection;
