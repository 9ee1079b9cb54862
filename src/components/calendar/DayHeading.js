import { StyleSheet, View } from 'react-native';

import { useFormatters } from '../../hooks/useFormatters';
import { useWindowMetrics } from '../../hooks/useWindowMetrics';
import AppText from '../common/AppText';

/** The long date needs about this width per character, beside the space of one button. */
const CHARACTER_WIDTH = 9.5;
const RESERVED_WIDTH = 170;

const DayHeading = ({ date, style, children }) => {
  const { formatDate } = useFormatters();
  const { width, fontScale } = useWindowMetrics();
  const longDate = formatDate(date, 'long');
  const hasRoom = longDate.length * CHARACTER_WIDTH * fontScale <= width - RESERVED_WIDTH;

  return (
    <View style={[styles.heading, style]}>
      <AppText role="heading" aria-label={longDate} variant="title3" style={styles.title}>
        {hasRoom ? longDate : formatDate(date, 'short')}
      </AppText>
      {children}
    </View>
  );
};

const styles = StyleSheet.create({
  heading: { flexDirection: 'row', alignItems: 'center', gap: 8, minHeight: 36 },
  title: { flex: 1 },
});

export default DayHeading;
