import { StyleSheet, View } from 'react-native';

import AppText from '../common/AppText';
import TextAction from '../common/TextAction';

/** A centred question followed by the action that answers it. */
const AuthPrompt = ({ question, ...actionProps }) => (
  <View style={styles.prompt}>
    <AppText color="textSecondary" align="center">
      {question}
    </AppText>
    <TextAction variant="headline" {...actionProps} />
  </View>
);

const styles = StyleSheet.create({
  prompt: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'center',
    columnGap: 6,
    paddingVertical: 12,
  },
});

export default AuthPrompt;
