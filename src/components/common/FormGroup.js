import { StyleSheet, View } from 'react-native';

import AppText from './AppText';
import Card from './Card';
import { RADII } from '../../constants/theme';

/** A card of `FormRow`s, under an optional `title`. */
const FormGroup = ({ title, style, children }) => (
  <View style={style}>
    {title && (
      <AppText role="heading" variant="label" color="textSecondary" style={styles.title}>
        {title}
      </AppText>
    )}
    <Card style={styles.card}>
      <View style={styles.clip}>
        <View style={styles.rows}>{children}</View>
      </View>
    </Card>
  </View>
);

const styles = StyleSheet.create({
  title: { marginTop: 4, marginBottom: 6, marginHorizontal: 4 },
  card: { padding: 0 },
  clip: { overflow: 'hidden', borderRadius: RADII.card },
  // Every row draws a divider above itself; the negative margin clips the first one.
  rows: { marginTop: -1 },
});

export default FormGroup;
