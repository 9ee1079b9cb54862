import { useContext, useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';

import AppText from './AppText';
import Icon from './Icon';
import { MOTION } from '../../constants/theme';
import { ErrorViewsContext } from '../../hooks/useScrollToError';

const FADE_IN = FadeIn.duration(MOTION.fadeMs);

const ErrorMessage = ({ message, style }) => {
  const { t, i18n } = useTranslation();
  const viewRef = useRef(null);
  const errorViews = useContext(ErrorViewsContext);

  useEffect(() => {
    const view = viewRef.current;
    errorViews?.add(view);
    return () => errorViews?.delete(view);
  }, [errorViews]);

  return (
    <View ref={viewRef} collapsable={false} style={style}>
      <Animated.View
        accessible
        role="alert"
        aria-live="polite"
        entering={FADE_IN}
        style={styles.row}
      >
        <Icon name="alert-circle" size={16} color="danger" style={styles.icon} />
        <AppText variant="label" color="danger" style={styles.message}>
          {i18n.exists(message) ? t(message) : message}
        </AppText>
      </Animated.View>
    </View>
  );
};

/** The error under a field. `message` is a translation key or text; without one it renders nothing. */
const FieldError = ({ message, style }) =>
  message ? <ErrorMessage message={message} style={style} /> : null;

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: 4 },
  icon: { marginTop: 1 },
  message: { flex: 1 },
});

export default FieldError;
