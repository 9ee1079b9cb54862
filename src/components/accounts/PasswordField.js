import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { LIMITS } from '../../constants/limits';
import FormTextField from '../common/FormTextField';
import IconButton from '../common/IconButton';

/** The form field `password`, with a button that reveals it. `isNew` states the minimum length. */
const PasswordField = ({ isNew = false, ...fieldProps }) => {
  const { t } = useTranslation();
  const [isRevealed, setIsRevealed] = useState(false);

  const revealButton = (
    <IconButton
      icon={isRevealed ? 'eye-off-outline' : 'eye-outline'}
      label={t(isRevealed ? 'accounts.fields.hidePassword' : 'accounts.fields.showPassword')}
      variant="plain"
      tone="neutral"
      onPress={() => setIsRevealed(!isRevealed)}
      style={styles.revealButton}
    />
  );

  return (
    <FormTextField
      name="password"
      label={t('accounts.fields.password')}
      hint={isNew && t('accounts.fields.passwordHint', { count: LIMITS.passwordLength.min })}
      icon="lock-closed-outline"
      trailing={revealButton}
      secureTextEntry={!isRevealed}
      autoCapitalize="none"
      autoComplete={isNew ? 'new-password' : 'current-password'}
      autoCorrect={false}
      returnKeyType="go"
      {...fieldProps}
    />
  );
};

const styles = StyleSheet.create({
  revealButton: { marginRight: -10 },
});

export default PasswordField;
