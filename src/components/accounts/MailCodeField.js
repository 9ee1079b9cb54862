import { useTranslation } from 'react-i18next';

import { LIMITS } from '../../constants/limits';
import FormTextField from '../common/FormTextField';

/** A form field for a mailed code. It has no `maxLength`, which would cut a pasted "1234 5678". */
const MailCodeField = (fieldProps) => {
  const { t } = useTranslation();

  return (
    <FormTextField
      label={t('accounts.fields.code')}
      placeholder={t('accounts.fields.codePlaceholder', { count: LIMITS.mailCodeLength })}
      icon="keypad-outline"
      inputMode="numeric"
      autoComplete="one-time-code"
      {...fieldProps}
    />
  );
};

export default MailCodeField;
