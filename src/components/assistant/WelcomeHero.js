import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import AssistantMark from './AssistantMark';
import { useIsNarrowScreen } from '../../hooks/useIsNarrowScreen';
import { useUser } from '../../hooks/useUser';
import AppText from '../common/AppText';
import IconBox from '../common/IconBox';

const WelcomeHero = () => {
  const { t } = useTranslation();
  const isNarrow = useIsNarrowScreen();
  const [name] = useUser().displayName.split(/\s/);

  return (
    <View style={styles.hero}>
      <View aria-hidden style={styles.illustration}>
        <IconBox icon="calendar" tone="event" variant="inset" size={52} style={styles.left} />
        <AssistantMark size={isNarrow ? 64 : 84} />
        <IconBox icon="checkmark-circle" variant="inset" size={52} style={styles.right} />
      </View>
      <AppText
        role="heading"
        variant={isNarrow ? 'title2' : 'title1'}
        align="center"
        maxFontSizeMultiplier={1.4}
        style={isNarrow ? styles.narrowTitle : styles.title}
      >
        {t(`assistant.welcome.${name ? 'titleWithName' : 'title'}`, { name })}
      </AppText>
      <AppText color="textSecondary" align="center" style={styles.message}>
        {t('assistant.welcome.message')}
      </AppText>
    </View>
  );
};

const styles = StyleSheet.create({
  hero: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 8,
    paddingVertical: 12,
  },
  illustration: { flexDirection: 'row', alignItems: 'flex-end', gap: 10, marginBottom: 14 },
  left: { marginBottom: 6, transform: [{ rotate: '-12deg' }] },
  right: { marginBottom: 6, transform: [{ rotate: '12deg' }] },
  title: { maxWidth: 320 },
  narrowTitle: { maxWidth: 260 },
  message: { maxWidth: 270 },
});

export default WelcomeHero;
