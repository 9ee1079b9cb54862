import { StyleSheet, View } from 'react-native';

import AssistantMark from './AssistantMark';

/** The assistant's side of the thread: its avatar beside a column of children. */
const ReplyRow = ({ children }) => (
  <View style={styles.row}>
    <AssistantMark size={28} />
    <View style={styles.content}>{children}</View>
  </View>
);

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: 8 },
  content: { flex: 1, gap: 8, paddingTop: 3 },
});

export default ReplyRow;
