import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { getGreetingKind } from '../../domain/greeting';
import { useUser } from '../../hooks/useUser';
import { useClockStore } from '../../store/clockStore';
import AppText from '../common/AppText';

const TEXT_PROPS = { variant: 'greeting', numberOfLines: 1, maxFontSizeMultiplier: 1.3 };

/** Greets the user by first name, and drops the name if the line would not fit. */
const Greeting = () => {
  const { t } = useTranslation();
  const user = useUser();
  const kind = useClockStore(({ now }) => getGreetingKind(user, now));
  const [availableWidth, setAvailableWidth] = useState(Infinity);
  const [requiredWidth, setRequiredWidth] = useState(0);

  const greeting = t(`today.greeting.${kind}`);
  const [name] = user.displayName.trim().split(/\s+/);
  const fullGreeting = name ? t('today.greetingWithName', { greeting, name }) : greeting;

  return (
    <View onLayout={(event) => setAvailableWidth(event.nativeEvent.layout.width)}>
      <AppText role="heading" adjustsFontSizeToFit {...TEXT_PROPS}>
        {requiredWidth <= availableWidth ? fullGreeting : greeting}
      </AppText>

      <View aria-hidden style={styles.measurementClip}>
        <View style={styles.measurementRow}>
          <AppText
            onLayout={(event) => setRequiredWidth(event.nativeEvent.layout.width)}
            {...TEXT_PROPS}
          >
            {fullGreeting}
          </AppText>
        </View>
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  measurementClip: { height: 0, overflow: 'hidden' },
  measurementRow: { width: 2000, alignItems: 'flex-start' },
});

export default Greeting;
