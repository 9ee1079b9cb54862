import { StyleSheet, View } from 'react-native';

import BarChart from './BarChart';
import ChangeLabel from './ChangeLabel';
import WeekdayLabels from './WeekdayLabels';
import { SPACING } from '../../constants/theme';
import { usePalette } from '../../hooks/usePalette';
import AppText from '../common/AppText';
import Card from '../common/Card';
import Icon from '../common/Icon';

/** A half-width chart card. Screen readers get `summary`; other props go to the `BarChart`. */
const MetricCard = ({
  tone,
  cardTone,
  icon,
  title,
  value,
  caption,
  change,
  summary,
  ...chartProps
}) => {
  const palette = usePalette();

  return (
    <Card accessible role="img" tone={cardTone} label={summary} style={styles.card}>
      <View style={styles.row}>
        <Icon name={icon} size={15} color={tone} />
        <AppText variant="label" style={styles.text}>
          {title}
        </AppText>
      </View>
      <AppText variant="title2" style={styles.value}>
        {value}
      </AppText>
      <AppText variant="caption" color="textSecondary">
        {caption}
      </AppText>
      <ChangeLabel change={change} tone={tone} />

      <BarChart
        height={56}
        barWidth={12}
        color={palette[tone].fill}
        trackColor={cardTone ? palette.inset : palette.surfaceMuted}
        style={styles.chart}
        {...chartProps}
      />
      <WeekdayLabels days={chartProps.bars} />
    </Card>
  );
};

const styles = StyleSheet.create({
  card: { flexGrow: 1, flexShrink: 1, width: '100%', padding: SPACING.tile - 1 },
  row: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  text: { flexShrink: 1 },
  value: { marginTop: 4 },
  chart: { marginTop: 'auto', paddingTop: 10 },
});

export default MetricCard;
