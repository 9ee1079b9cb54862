import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { RADII, SPACING } from '../../constants/theme';
import { useSignOutMutation } from '../../hooks/authMutations';
import { useSession } from '../../hooks/useSession';
import { useSyncStore } from '../../store/syncStore';
import AppText from '../common/AppText';
import Button from '../common/Button';
import EmptyState from '../common/EmptyState';
import Screen from '../common/Screen';
import Skeleton from '../common/Skeleton';

/** Stands in for the app until the first page of the account's records has arrived. */
const FirstSyncPlaceholder = () => {
  const { t } = useTranslation();
  const { syncNow } = useSession();
  const signOut = useSignOutMutation();
  const hasFailed = useSyncStore((state) => state.hasFailed);

  if (hasFailed) {
    return (
      <Screen hasBottomInset style={styles.content}>
        <EmptyState
          icon="cloud-offline"
          title={t('sync.firstSync.failedTitle')}
          message={t('sync.firstSync.failedMessage')}
          actionLabel={t('common.tryAgain')}
          onAction={syncNow}
        />
        <Button
          label={t('sync.firstSync.signOut')}
          variant="plain"
          onPress={() => signOut.mutate()}
        />
      </Screen>
    );
  }

  return (
    <Screen style={styles.content}>
      <AppText role="heading" variant="greeting" style={styles.title}>
        {t('sync.firstSync.title')}
      </AppText>
      <Skeleton count={3} height={200} radius={RADII.card} />
    </Screen>
  );
};

const styles = StyleSheet.create({
  content: { paddingHorizontal: SPACING.screen },
  title: { marginTop: 24, marginBottom: 12, marginLeft: 4 },
});

export default FirstSyncPlaceholder;
