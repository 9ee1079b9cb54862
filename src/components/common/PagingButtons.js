import { StyleSheet, View } from 'react-native';

import IconButton from './IconButton';

/** Previous and next buttons around optional children. They call `onStep` with -1 and 1. */
const PagingButtons = ({
  previousLabel,
  nextLabel,
  hasPrevious = true,
  hasNext,
  onStep,
  size,
  variant = 'muted',
  style,
  children,
}) => (
  <View style={[styles.row, style]}>
    <IconButton
      icon="chevron-back"
      label={previousLabel}
      variant={variant}
      tone="neutral"
      size={size}
      isDisabled={!hasPrevious}
      onPress={() => onStep(-1)}
    />
    {children}
    <IconButton
      icon="chevron-forward"
      label={nextLabel}
      variant={variant}
      tone="neutral"
      size={size}
      isDisabled={!hasNext}
      onPress={() => onStep(1)}
    />
  </View>
);

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 12 },
});

export default PagingButtons;
