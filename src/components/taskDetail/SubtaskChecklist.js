import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View } from 'react-native';

import { SIZES } from '../../constants/theme';
import { useToggleSubtaskMutation } from '../../hooks/teamMutations';
import { useSubtasksQuery } from '../../hooks/teamQueries';
import { playSuccessHaptic } from '../../services/haptics';
import AppText from '../common/AppText';
import Card from '../common/Card';
import CheckMark from '../common/CheckMark';
import ErrorState from '../common/ErrorState';
import SectionHeader from '../common/SectionHeader';

/** The task's subtasks, to complete only. Renders nothing for a task without any. */
const SubtaskChecklist = ({ taskId, isDisabled }) => {
  const { t } = useTranslation();
  const { data: subtasks = [], isError, refetch } = useSubtasksQuery(taskId);
  const { mutate: toggleSubtask } = useToggleSubtaskMutation();
  if (isError) {
    return (
      <View style={styles.section}>
        <SectionHeader title={t('teams.task.subtasks')} />
        <ErrorState isCompact onRetry={refetch} />
      </View>
    );
  }

  if (subtasks.length === 0) return null;

  const doneCount = subtasks.filter((subtask) => subtask.isDone).length;

  const handleToggle = (subtask) => {
    if (!subtask.isDone) playSuccessHaptic();
    toggleSubtask(subtask);
  };

  return (
    <View style={styles.section}>
      <SectionHeader
        title={t('teams.task.subtasks')}
        count={t('tasks.subtasks.progress', { doneCount, totalCount: subtasks.length })}
      />
      <Card style={styles.card}>
        {subtasks.map((subtask) => (
          <Pressable
            key={subtask.id}
            role="checkbox"
            aria-label={subtask.title}
            aria-checked={subtask.isDone}
            disabled={isDisabled}
            onPress={() => handleToggle(subtask)}
            style={({ pressed }) => [styles.row, pressed && styles.dimmed]}
          >
            <View style={isDisabled && styles.dimmed}>
              <CheckMark isChecked={subtask.isDone} />
            </View>
            <AppText
              variant="item"
              color={subtask.isDone ? 'textSecondary' : 'text'}
              style={[styles.title, subtask.isDone && styles.doneTitle]}
            >
              {subtask.title}
            </AppText>
          </Pressable>
        ))}
      </Card>
    </View>
  );
};

const styles = StyleSheet.create({
  section: { gap: 6 },
  card: { paddingVertical: 4 },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    minHeight: SIZES.touchTarget,
    paddingVertical: 6,
  },
  dimmed: { opacity: 0.5 },
  title: { flex: 1 },
  doneTitle: { textDecorationLine: 'line-through' },
});

export default SubtaskChecklist;
