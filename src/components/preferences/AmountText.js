import AppText from '../common/AppText';

/** A large `amount` followed by its small `unit`. */
const AmountText = ({ amount, unit, color, unitColor = 'textSecondary' }) => (
  <AppText
    variant="display"
    color={color}
    numberOfLines={1}
    adjustsFontSizeToFit
    maxFontSizeMultiplier={1.1}
  >
    {amount}
    <AppText variant="title3" color={unitColor} maxFontSizeMultiplier={1.1}>{` ${unit}`}</AppText>
  </AppText>
);

export default AmountText;
