import { StyleSheet, View } from 'react-native';

import Chip from '../common/Chip';

/** A row of shortcuts to common values. `formatPreset(preset)` returns a chip's label. */
const PresetChips = ({ label, presets, value, tone, formatPreset, onChange }) => (
  <View role="radiogroup" aria-label={label} style={styles.row}>
    {presets.map((preset) => (
      <Chip
        key={preset}
        role="radio"
        label={formatPreset(preset)}
        tone={tone}
        isSelected={preset === value}
        onPress={() => onChange(preset)}
        style={styles.chip}
      />
    ))}
  </View>
);

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
  chip: { flexGrow: 1, minHeight: 44, paddingHorizontal: 4 },
});

export default PresetChips;
