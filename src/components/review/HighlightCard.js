import { Trans, useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { FONTS } from '../../constants/theme';
import { getWeekday } from '../../domain/dates';
import { findWeeklyHighlight } from '../../domain/weeklyHighlight';
import { useFormatters } from '../../hooks/useFormatters';
import AppText from '../common/AppText';
import Tile from '../common/Tile';

/** One fact from the week's own data. It renders nothing if the data supports none. */
const HighlightCard = ({ review }) => {
  const { t } = useTranslation();
  const { formatNumber, formatWeekday } = useFormatters();
  const highlight = findWeeklyHighlight(review.elapsedDays);

  if (highlight === null) return null;

  const values =
    highlight.type === 'focus'
      ? {
          count: highlight.focusAverage,
          focusAverage: formatNumber(highlight.focusAverage),
          otherAverage: formatNumber(highlight.otherAverage),
        }
      : { count: highlight.taskCount, weekday: formatWeekday(getWeekday(highlight.date), 'long') };

  return (
    <Tile tone="ai" icon="sparkles" title={t('review.highlight.title')} style={styles.tile}>
      <AppText style={styles.text}>
        <Trans
          i18nKey={`review.highlight.${highlight.type}`}
          count={values.count}
          values={values}
          components={{ bold: <AppText style={styles.bold} /> }}
        />
      </AppText>
    </Tile>
  );
};

const styles = StyleSheet.create({
  tile: { flexGrow: 0 },
  text: { marginTop: -4, paddingHorizontal: 5, paddingBottom: 6 },
  bold: { fontFamily: FONTS.extraBold },
});

export default HighlightCard;
