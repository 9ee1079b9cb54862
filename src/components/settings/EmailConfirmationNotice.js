import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import EmailConfirmationForm from './EmailConfirmationForm';
import { useUser } from '../../hooks/useUser';
import Notice from '../common/Notice';
import Sheet from '../common/Sheet';

/** Asks for the mailed code while the server requires it. Renders nothing otherwise. */
const EmailConfirmationNotice = ({ style }) => {
  const { t } = useTranslation();
  const { email, needsEmailConfirmation } = useUser();
  const [isOpen, setIsOpen] = useState(false);

  return (
    <>
      {needsEmailConfirmation && (
        <Notice
          icon="mail-unread"
          tone="ai"
          title={t('accounts.confirmEmail.title')}
          message={t('accounts.confirmEmail.notice')}
          actionLabel={t('accounts.confirmEmail.open')}
          onAction={() => setIsOpen(true)}
          style={style}
        />
      )}
      <Sheet
        isVisible={isOpen}
        title={t('accounts.confirmEmail.title')}
        subtitle={t('accounts.confirmEmail.message', { email })}
        onClose={() => setIsOpen(false)}
      >
        <EmailConfirmationForm onConfirmed={() => setIsOpen(false)} />
      </Sheet>
    </>
  );
};

export default EmailConfirmationNotice;
