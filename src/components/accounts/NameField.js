import { useTranslation } from 'react-i18next';

import FormTextField from '../common/FormTextField';

/** The form field `displayName`. */
const NameField = (fieldProps) => {
  const { t } = useTranslation();

  return (
    <FormTextField
      name="displayName"
      label={t('accounts.fields.name')}
      placeholder={t('accounts.fields.namePlaceholder')}
      icon="person-outline"
      autoCapitalize="words"
      autoComplete="name"
      autoCorrect={false}
      returnKeyType="done"
      {...fieldProps}
    />
  );
};

export default NameField;
