import { StyleSheet, View } from 'react-native';

import AppText from '../common/AppText';
import Icon from '../common/Icon';

/** The arrow and amount of a `describeChange` result. */
const ChangeLabel = ({ change, tone }) => (
  <View style={styles.row}>
    <Icon name={change.icon} size={12} color={tone} />
    <AppText variant="caption" color={tone}>
      {change.text}
    </AppText>
  </View>
);

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 2, marginTop: 2 },
});

export default ChangeLabel;
