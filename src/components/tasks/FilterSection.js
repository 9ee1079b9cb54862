import { StyleSheet, View } from 'react-native';

import AppText from '../common/AppText';

/** A titled section of the filter sheet. Its children wrap like words. */
const FilterSection = ({ title, children }) => (
  <View role="group" aria-label={title} style={styles.section}>
    <AppText role="heading" variant="label" color="textSecondary">
      {title}
    </AppText>
    <View style={styles.choices}>{children}</View>
  </View>
);

const styles = StyleSheet.create({
  section: { gap: 8 },
  choices: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
});

export default FilterSection;
