import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { RADII } from '../../constants/theme';
import EmptyState from '../common/EmptyState';
import ErrorState from '../common/ErrorState';
import Screen from '../common/Screen';
import ScreenScrollView from '../common/ScreenScrollView';
import Skeleton from '../common/Skeleton';
import StackHeader from '../common/StackHeader';

/** Stands in for a screen whose `subject`, 'team' or 'task', is loading, failed to load or is gone. */
const TeamPlaceholderScreen = ({ query, subject = 'team' }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();

  const renderState = () => {
    if (query.isPending) return <Skeleton count={2} height={164} radius={RADII.card} />;
    if (query.isError) return <ErrorState onRetry={query.refetch} />;

    return (
      <EmptyState
        icon="people"
        tone="neutral"
        title={t(`teams.unavailable.${subject}Title`)}
        message={t(`teams.unavailable.${subject}Message`)}
        actionLabel={t('teams.unavailable.action')}
        onAction={navigation.goBack}
      />
    );
  };

  return (
    <Screen>
      <StackHeader title={t('teams.title')} />
      <ScreenScrollView>{renderState()}</ScreenScrollView>
    </Screen>
  );
};

export default TeamPlaceholderScreen;
