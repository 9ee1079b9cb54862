import { useContext, useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import Animated from 'react-native-reanimated';

import AppText from './AppText';
import { FADE_IN } from './fadeIn';
import Icon from './Icon';
import { ErrorViewsContext } from '../../hooks/useScrollToError';

const ErrorMessage = ({ message, style }) => {
  const { t, i18n } = useTranslation();
  const viewRef = useRef(null);
  const errorViews = useContext(ErrorViewsContext);
  const text = i18n.exists(message) ? t(message) : message;

  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(text);
  }, [text]);

  useEffect(() => {
    const view = viewRef.current;
    errorViews?.add(view);
    return () => errorViews?.delete(view);
  }, [errorViews]);

  return (
    <View ref={viewRef} collapsable={false} style={style}>
      <Animated.View accessible role="alert" entering={FADE_IN} style={styles.row}>
        <Icon name="alert-circle" size={16} color="danger" style={styles.icon} />
        <AppText variant="label" color="danger" style={styles.message}>
          {text}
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
