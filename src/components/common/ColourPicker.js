import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import Icon from './Icon';
import PressableScale from './PressableScale';
import { COLOUR_TONES, RADII, SIZES } from '../../constants/theme';
import { usePalette } from '../../hooks/usePalette';

/** A single choice among the record colours, the keys of `COLOUR_TONES`. */
const ColourPicker = ({ value, onChange, style }) => {
  const { t } = useTranslation();
  const palette = usePalette();

  return (
    <View role="radiogroup" aria-label={t('common.colour')} style={[styles.picker, style]}>
      {Object.entries(COLOUR_TONES).map(([colour, tone]) => (
        <PressableScale
          key={colour}
          role="radio"
          label={t(`common.colours.${colour}`)}
          aria-checked={colour === value}
          onPress={() => onChange(colour)}
          style={styles.target}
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
  picker: { flexDirection: 'row' },
  target: { flex: 1, alignItems: 'center', justifyContent: 'center', height: SIZES.touchTarget },
  swatch: {
    alignItems: 'center',
    justifyContent: 'center',
    width: 32,
    height: 32,
    borderRadius: RADII.round,
  },
});

export default ColourPicker;
