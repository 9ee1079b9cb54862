import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import MarkupText from './MarkupText';
import { SPACING } from '../../constants/theme';
import { useIsOnline } from '../../hooks/syncQueries';
import { useToday } from '../../hooks/useClock';
import { useFormatters } from '../../hooks/useFormatters';
import { useInsight } from '../../hooks/useInsight';
import { useOpenAppLink } from '../../hooks/useOpenAppLink';
import AppText from '../common/AppText';
import Skeleton from '../common/Skeleton';
import TextAction from '../common/TextAction';
import Tile from '../common/Tile';

const PremiumInsightTile = () => {
  const { t } = useTranslation();
  const { formatRelativeDate } = useFormatters();
  const today = useToday();
  const isOnline = useIsOnline();
  const openLink = useOpenAppLink();
  const { insight, isError, refetch, markStale } = useInsight();

  const isPast = insight !== null && insight.date < today;
  const canRetry = isError && isOnline && (insight === null || isPast);

  // Acting on an insight usually makes it obsolete.
  const handleOpenLink = () => {
    openLink(insight.link);
    markStale();
  };

  const renderStatus = () => {
    if (canRetry) {
      return <TextAction label={t('common.tryAgain')} tone="ai" onPress={() => refetch()} />;
    }
    if (isPast) return formatRelativeDate(insight.date);
    if (!insight?.link) return null;

    const label = t(`assistant.links.${insight.link.type}`);
    return (
      <TextAction label={label} tone="ai" trailingIcon="chevron-forward" onPress={handleOpenLink} />
    );
  };

  const renderBody = () => {
    if (insight !== null) return <MarkupText markup={insight.text} />;
    if (isOnline && !isError) return <Skeleton count={2} height={16} gap={8} />;

    return (
      <AppText color="textSecondary">
        {t(`assistant.insight.${isOnline ? 'failed' : 'offline'}`)}
      </AppText>
    );
  };

  return (
    <Tile
      tone="ai"
      icon="sparkles"
      title={t(`assistant.insight.${isPast ? 'pastTitle' : 'title'}`)}
      status={renderStatus()}
    >
      <View style={styles.body}>{renderBody()}</View>
    </Tile>
  );
};

const styles = StyleSheet.create({
  body: { marginTop: -4, paddingHorizontal: SPACING.tile - SPACING.tileInset, paddingBottom: 6 },
});

export default PremiumInsightTile;
