import { StyleSheet, View } from 'react-native';

import { RADII } from '../../constants/theme';
import { BLOCK_LEFT } from '../../constants/timeline';
import { useFormatters } from '../../hooks/useFormatters';
import { usePalette } from '../../hooks/usePalette';
import AppText from '../common/AppText';

const HEIGHT = 20;

/** A pill with the time of `minute` over the hour labels, centred on its parent's top edge. */
const TimeMarker = ({ minute, tone }) => {
  const { formatMinuteOfDay } = useFormatters();
  const palette = usePalette();

  return (
    <View style={styles.gutter}>
      <View style={[styles.pill, { backgroundColor: palette[tone].accent }]}>
        <AppText variant="micro" color="onAccent" numberOfLines={1} maxFontSizeMultiplier={1}>
          {formatMinuteOfDay(minute)}
        </AppText>
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  gutter: { position: 'absolute', top: -HEIGHT / 2, width: BLOCK_LEFT + 2, alignItems: 'center' },
  pill: {
    minWidth: 46,
    height: HEIGHT,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: 4,
    borderRadius: RADII.round,
  },
});

export default TimeMarker;
