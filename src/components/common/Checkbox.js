import { Pressable, StyleSheet } from 'react-native';

import CheckMark from './CheckMark';
import { SIZES } from '../../constants/theme';

/** A round checkbox named `label`. Calls `onChange(isChecked)` with the new state. */
const Checkbox = ({ label, isChecked, onChange, isDisabled, size = 24, style, ...markProps }) => (
  <Pressable
    role="checkbox"
    aria-label={label}
    aria-checked={isChecked}
    disabled={isDisabled}
    hitSlop={(SIZES.touchTarget - size) / 2}
    onPress={() => onChange(!isChecked)}
    style={({ pressed }) => [(pressed || isDisabled) && styles.dimmed, style]}
  >
    <CheckMark isChecked={isChecked} size={size} {...markProps} />
  </Pressable>
);

const styles = StyleSheet.create({
  dimmed: { opacity: 0.5 },
});

export default Checkbox;
