import { StyleSheet, Text } from 'react-native';

import { FONTS } from '../../constants/theme';
import { parseMarkup } from '../../domain/markup';
import AppText from '../common/AppText';

/** Draws the text of a reply or an insight with its bold spans. */
const MarkupText = ({ markup, ...textProps }) => (
  <AppText {...textProps}>
    {parseMarkup(markup).map(({ text, isBold }, index) => (
      <Text key={index} style={isBold && styles.bold}>
        {text}
      </Text>
    ))}
  </AppText>
);

const styles = StyleSheet.create({
  bold: { fontFamily: FONTS.extraBold },
});

export default MarkupText;
