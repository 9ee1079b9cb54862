import { StyleSheet } from 'react-native';

import AppText from './AppText';
import { getMaxFontScale } from './fontScaleLimits';
import Icon from './Icon';
import PressableScale from './PressableScale';

const HIT_SLOP = { top: 13, bottom: 13, left: 10, right: 10 };

/** An inline text button, with `icon` before or `trailingIcon` after its `label`. */
const TextAction = ({
  label,
  icon,
  trailingIcon,
  tone = 'primary',
  variant = 'label',
  maxFontSizeMultiplier = getMaxFontScale(variant),
  style,
  ...pressableProps
}) => {
  const color = pressableProps.isDisabled ? 'textSecondary' : tone;

  return (
    <PressableScale
      label={label}
      hitSlop={HIT_SLOP}
      style={[styles.action, style]}
      {...pressableProps}
    >
      {icon && <Icon name={icon} size={15} color={color} />}
      <AppText
        variant={variant}
        maxFontSizeMultiplier={maxFontSizeMultiplier}
        color={color}
        style={styles.label}
      >
        {label}
      </AppText>
      {trailingIcon && <Icon name={trailingIcon} size={15} color={color} />}
    </PressableScale>
  );
};

const styles = StyleSheet.create({
  action: { flexDirection: 'row', alignItems: 'center', gap: 4 },
  label: { flexShrink: 1 },
});

export default TextAction;
