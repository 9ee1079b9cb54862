import { StyleSheet, View } from 'react-native';

import { useFormatters } from '../../hooks/useFormatters';
import { useWindowMetrics } from '../../hooks/useWindowMetrics';
import AppText from '../common/AppText';

/** The long date needs about this width per character, beside the space of one button. */
const CHARACTER_WIDTH = 9.5;
const RESERVED_WIDTH = 170;

/** Keeps the short date on one line beside the button. */
const MAX_FONT_SCALE = 1.3;

const DayHeading = ({ date, style, children }) => {
  const { formatDate } = useFormatters();
  const { width, fontScale } = useWindowMetrics();
  const longDate = formatDate(date, 'long');
  const characterWidth = CHARACTER_WIDTH * Math.min(fontScale, MAX_FONT_SCALE);
  const hasRoom = longDate.length * characterWidth <= width - RESERVED_WIDTH;

  return (
    <View style={[styles.heading, style]}>
      <AppText
        role="heading"
        aria-label={longDate}
        variant="title3"
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        style={styles.title}
      >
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
