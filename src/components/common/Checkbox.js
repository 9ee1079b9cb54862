import { Pressable, StyleSheet } from 'react-native';

import CheckMark from './CheckMark';
import { SIZES } from '../../constants/theme';

/**
 * A round checkbox named `label`. Calls `onChange(isChecked)` with the new state. In a recycled
 * row, `markKey` identifies the record, so that a change of record does not animate the check.
 */
const Checkbox = ({
  label,
  isChecked,
  onChange,
  isDisabled,
  size = 24,
  markKey,
  style,
  ...markProps
}) => (
  <Pressable
    role="checkbox"
    aria-label={label}
    aria-checked={isChecked}
    disabled={isDisabled}
    hitSlop={(SIZES.touchTarget - size) / 2}
    onPress={() => onChange(!isChecked)}
    style={({ pressed }) => [(pressed || isDisabled) && styles.dimmed, style]}
  >
    <CheckMark key={markKey} isChecked={isChecked} size={size} {...markProps} />
  </Pressable>
);

const styles = StyleSheet.create({
  dimmed: { opacity: 0.5 },
});

export default Checkbox;
