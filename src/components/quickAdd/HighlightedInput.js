import { StyleSheet, Text, View } from 'react-native';

import { getTokenTone } from './tokenTones';
import { FONTS, SIZES } from '../../constants/theme';
import { splitByTokens } from '../../domain/quickAdd';
import { usePalette } from '../../hooks/usePalette';
import AppText from '../common/AppText';
import BareInput from '../common/BareInput';

/**
 * A growing input that highlights `tokens`. An invisible copy of the text behind it carries the
 * highlights and sets the height, so typing, selection and dictation stay the system's own.
 */
const HighlightedInput = ({ value, tokens, ...inputProps }) => {
  const palette = usePalette();
  const getHighlight = (token) => ({
    backgroundColor: palette[getTokenTone(token, palette)].container,
  });

  return (
    <View style={styles.container}>
      <AppText aria-hidden color="transparent" textBreakStrategy="simple" style={styles.text}>
        {splitByTokens(value, tokens).map(({ start, text, token }) => (
          <Text key={start} style={token && [styles.highlight, getHighlight(token)]}>
            {text}
          </Text>
        ))}{' '}
      </AppText>
      <BareInput
        multiline
        value={value}
        scrollEnabled={false}
        textBreakStrategy="simple"
        style={[styles.text, StyleSheet.absoluteFill]}
        {...inputProps}
      />
    </View>
  );
};

const styles = StyleSheet.create({
  container: { minHeight: SIZES.touchTarget },
  text: { fontFamily: FONTS.bold, fontSize: 20, lineHeight: 30 },
  highlight: { borderRadius: 6 },
});

export default HighlightedInput;
