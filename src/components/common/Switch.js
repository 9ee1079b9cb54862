import { Switch as NativeSwitch } from 'react-native';

import { usePalette } from '../../hooks/usePalette';

/** The system switch in the app's colours, named `label`. Calls `onChange(isOn)`. */
const Switch = ({ label, isOn, onChange, isDisabled = false }) => {
  const palette = usePalette();

  return (
    <NativeSwitch
      // The native switch ignores `aria-label`.
      accessibilityLabel={label}
      value={isOn}
      disabled={isDisabled}
      onValueChange={onChange}
      thumbColor={palette.white}
      trackColor={{ false: palette.outline, true: palette.primary.fill }}
      ios_backgroundColor={palette.outline}
    />
  );
};

export default Switch;
