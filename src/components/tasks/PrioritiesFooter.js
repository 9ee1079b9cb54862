import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { joinDetails } from '../../domain/text';
import { useTaskFilterStore } from '../../store/taskFilterStore';
import TextAction from '../common/TextAction';

/** A link to the day's other and overdue tasks, followed by the tile's add buttons as children. */
const PrioritiesFooter = ({ otherCount, overdueCount, children }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const resetFiltersAndSearch = useTaskFilterStore((state) => state.resetFiltersAndSearch);

  const parts = [
    otherCount > 0 && t('tasks.tile.moreToday', { count: otherCount }),
    overdueCount > 0 && t('tasks.summary.overdue', { count: overdueCount }),
  ];

  const handleOpenTasks = () => {
    resetFiltersAndSearch();
    navigation.navigate('Tasks');
  };

  return (
    <View style={styles.footer}>
      <TextAction
        label={joinDetails(parts) || t('tasks.tile.allTasks')}
        trailingIcon="chevron-forward"
        variant="caption"
        tone="neutral"
        onPress={handleOpenTasks}
        style={styles.link}
      />
      {children}
    </View>
  );
};

const styles = StyleSheet.create({
  footer: { flexDirection: 'row', alignItems: 'center', gap: 12, minHeight: 36, paddingLeft: 5 },
  link: { flex: 1 },
});

export default PrioritiesFooter;
