import { useTranslation } from 'react-i18next';

import EmptyState from './EmptyState';
import Notice from './Notice';

/** A failed load with "Try again". `isCompact` draws a `Notice`, to go beside existing content. */
const ErrorState = ({ message, onRetry, isCompact = false, style }) => {
  const { t } = useTranslation();
  const Layout = isCompact ? Notice : EmptyState;

  return (
    <Layout
      icon="alert-circle"
      tone="danger"
      title={t('common.loadError.title')}
      message={message ?? (isCompact ? undefined : t('common.loadError.message'))}
      actionLabel={t('common.tryAgain')}
      onAction={onRetry}
      style={style}
    />
  );
};

export default ErrorState;
