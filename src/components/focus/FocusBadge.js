import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useFocusOverviewQuery } from '../../hooks/focusQueries';
import Badge from '../common/Badge';

/** Names the task of the running focus session. Renders nothing while none runs. */
const FocusBadge = () => {
  const { t } = useTranslation();
  const { data: overview } = useFocusOverviewQuery();

  if (overview?.session?.state !== 'running') return null;

  return (
    <Badge
      icon="hourglass-outline"
      label={overview.task?.title ?? t('focus.focusing')}
      style={styles.badge}
    />
  );
};

const styles = StyleSheet.create({
  badge: { maxWidth: '48%', minHeight: 28, paddingHorizontal: 12 },
});

export default FocusBadge;
