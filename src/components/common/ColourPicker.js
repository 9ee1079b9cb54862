import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import Icon from './Icon';
import PressableScale from './PressableScale';
import { COLOUR_TONES, RADII, SIZES } from '../../constants/theme';
import { useIsNarrowScreen } from '../../hooks/useIsNarrowScreen';
import { usePalette } from '../../hooks/usePalette';

/** A single choice among the record colours, the keys of `COLOUR_TONES`. */
const ColourPicker = ({ value, onChange, style }) => {
  const { t } = useTranslation();
  const palette = usePalette();
  const isNarrow = useIsNarrowScreen();

  return (
    <View role="radiogroup" aria-label={t('common.colour')} style={[styles.picker, style]}>
      {Object.entries(COLOUR_TONES).map(([colour, tone]) => (
        <PressableScale
          key={colour}
          role="radio"
          label={t(`common.colours.${colour}`)}
          aria-checked={colour === value}
          onPress={() => onChange(colour)}
          style={[styles.target, isNarrow && styles.narrowTarget]}
        >
          <View style={[styles.swatch, { backgroundColor: palette[tone].fill }]}>
            {colour === value && <Icon name="checkmark-sharp" color="onAccent" />}
          </View>
        </PressableScale>
      ))}
    </View>
  );
};

const styles = StyleSheet.create({
  picker: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    marginHorizontal: -4,
  },
  target: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    height: SIZES.touchTarget,
  },
  // Seven touch targets do not fit in one row.
  narrowTarget: { flexGrow: 0, width: '25%' },
  swatch: {
    alignItems: 'center',
    justifyContent: 'center',
    width: 32,
    height: 32,
    borderRadius: RADII.round,
  },
});

export default ColourPicker;
