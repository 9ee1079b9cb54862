import { useTranslation } from 'react-i18next';

import FormTextField from '../common/FormTextField';

/** The form field `email`. Password managers fill it as the user name. */
const EmailField = (fieldProps) => {
  const { t } = useTranslation();

  return (
    <FormTextField
      name="email"
      label={t('accounts.fields.email')}
      placeholder={t('accounts.fields.emailPlaceholder')}
      icon="mail-outline"
      inputMode="email"
      autoCapitalize="none"
      autoComplete="email"
      textContentType="username"
      autoCorrect={false}
      returnKeyType="next"
      submitBehavior="submit"
      {...fieldProps}
    />
  );
};

export default EmailField;
