import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SIZES, SPACING } from '../../constants/theme';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import AppText from '../common/AppText';
import Button from '../common/Button';
import Card from '../common/Card';
import IconBox from '../common/IconBox';

const LockedInsightTile = () => {
  const { t } = useTranslation();
  const isLargeText = useIsLargeText();
  const navigation = useNavigation();

  return (
    <Card tone="ai" style={[styles.card, isLargeText && styles.wrapping]}>
      <IconBox icon="lock-closed" tone="ai" variant="inset" size={SIZES.touchTarget} />
      <View accessible style={styles.text}>
        <AppText variant="tileTitle">{t('assistant.insight.lockedTitle')}</AppText>
        <AppText variant="caption" color="textSecondary">
          {t('assistant.insight.lockedMessage')}
        </AppText>
      </View>
      <Button
        isCompact
        label={t('assistant.insight.unlock')}
        tone="ai"
        onPress={() => navigation.navigate('Paywall')}
        style={isLargeText && styles.fullWidth}
      />
    </Card>
  );
};

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: 10, padding: SPACING.tileInset - 1 },
  wrapping: { flexWrap: 'wrap' },
  fullWidth: { width: '100%' },
  text: { flex: 1 },
});

export default LockedInsightTile;
