import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import AppText from './AppText';
import Icon from './Icon';
import TileButton from './TileButton';

/** The content of a `Tile` of `tone` whose load failed. */
const TileError = ({ tone, onRetry }) => {
  const { t } = useTranslation();
  const isFocus = tone === 'focus';

  return (
    <>
      <View style={styles.message}>
        <Icon name="alert-circle" size={32} color={isFocus ? 'focusAccent' : tone} />
        <AppText variant="footnote" color={isFocus ? 'white' : 'text'} align="center">
          {t('common.loadError.title')}
        </AppText>
      </View>
      <TileButton
        label={t('common.tryAgain')}
        variant={isFocus ? 'solid' : undefined}
        tone={tone}
        onPress={() => onRetry()}
      />
    </>
  );
};

const styles = StyleSheet.create({
  message: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: 8, padding: 8 },
});

export default TileError;
