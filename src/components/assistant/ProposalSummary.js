import { StyleSheet, View } from 'react-native';

import { RADII } from '../../constants/theme';
import { getDayOfMonth, getWeekday } from '../../domain/dates';
import { describeProposal } from '../../domain/proposalText';
import { useFormatters } from '../../hooks/useFormatters';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { usePalette } from '../../hooks/usePalette';
import { useTimezone } from '../../hooks/useUser';
import AppText from '../common/AppText';
import IconBox from '../common/IconBox';

const BOX_SIZE = 48;

const DateBox = ({ date, tone }) => {
  const { formatWeekday } = useFormatters();
  const palette = usePalette();

  return (
    <View aria-hidden style={[styles.dateBox, { backgroundColor: palette[tone].container }]}>
      <AppText variant="micro" color={tone} maxFontSizeMultiplier={1} style={styles.weekday}>
        {formatWeekday(getWeekday(date))}
      </AppText>
      <AppText variant="title3" maxFontSizeMultiplier={1}>
        {getDayOfMonth(date)}
      </AppText>
    </View>
  );
};

/** What an action writes: its title, its date in full and its other details. */
const ProposalSummary = ({ action, style }) => {
  const context = { ...useFormatters(), timezone: useTimezone() };
  const isLargeText = useIsLargeText();
  const { date, lines } = describeProposal(action, context);
  const tone = action.type === 'create_event' ? 'event' : 'primary';

  return (
    <View accessible style={[styles.summary, isLargeText && styles.stacked, style]}>
      {date ? <DateBox date={date} tone={tone} /> : <IconBox icon="checkbox" size={BOX_SIZE} />}
      <View style={styles.text}>
        <AppText variant="button">{action.payload.title}</AppText>
        {lines.map((line, index) => (
          <AppText key={line} variant="footnote" color={index === 0 ? 'text' : 'textSecondary'}>
            {line}
          </AppText>
        ))}
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  summary: { flexDirection: 'row', gap: 12 },
  stacked: { flexDirection: 'column', gap: 6 },
  dateBox: {
    alignItems: 'center',
    justifyContent: 'center',
    width: BOX_SIZE,
    height: 54,
    borderRadius: RADII.timeBlock,
  },
  weekday: { textTransform: 'uppercase' },
  text: { flexGrow: 1, flexShrink: 1, justifyContent: 'center' },
});

export default ProposalSummary;
