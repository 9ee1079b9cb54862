import { StyleSheet, View } from 'react-native';

import AppText from '../common/AppText';

const MIN_BAR_HEIGHT = 5;

/**
 * One bar per entry of `bars`: `{ date, value, isDimmed, caption }`. A `value` of `maxValue` or
 * more is `height` tall. With `trackColor` each bar stands in a full-height track.
 */
const BarChart = ({ bars, maxValue, height, barWidth, color, trackColor, captionColor, style }) => {
  const shapeStyle = { width: barWidth, borderRadius: Math.min(barWidth / 2, 10) };

  const renderBar = ({ date, value, isDimmed, caption }) => {
    const barHeight = Math.min(value / Math.max(maxValue, 1), 1) * height;
    const minHeight = trackColor && value === 0 ? 0 : MIN_BAR_HEIGHT;
    const barStyle = { height: Math.max(barHeight, minHeight), backgroundColor: color };

    return (
      <View key={date} style={styles.column}>
        {caption !== undefined && (
          <AppText variant="caption" color={captionColor} maxFontSizeMultiplier={1.3}>
            {caption}
          </AppText>
        )}
        <View
          style={[styles.track, shapeStyle, trackColor && { height, backgroundColor: trackColor }]}
        >
          <View style={[shapeStyle, barStyle, isDimmed && styles.dimmed]} />
        </View>
      </View>
    );
  };

  return <View style={[styles.chart, { minHeight: height }, style]}>{bars.map(renderBar)}</View>;
};

const styles = StyleSheet.create({
  chart: { flexDirection: 'row' },
  column: { flex: 1, alignItems: 'center', justifyContent: 'flex-end', gap: 3 },
  track: { justifyContent: 'flex-end', overflow: 'hidden' },
  dimmed: { opacity: 0.5 },
});

export default BarChart;
