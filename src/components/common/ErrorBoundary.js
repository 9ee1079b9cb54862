import { ErrorBoundary as ReactErrorBoundary } from 'react-error-boundary';
import { useTranslation } from 'react-i18next';

import EmptyState from './EmptyState';
import Screen from './Screen';

const CrashScreen = ({ resetErrorBoundary }) => {
  const { t } = useTranslation();

  return (
    <Screen hasBottomInset>
      <EmptyState
        icon="alert-circle"
        tone="danger"
        title={t('common.crash.title')}
        message={t('common.crash.message')}
        actionLabel={t('common.crash.action')}
        onAction={resetErrorBoundary}
      />
    </Screen>
  );
};

/** Catches render errors. Its button remounts the children, which restarts navigation. */
const ErrorBoundary = ({ children }) => (
  <ReactErrorBoundary FallbackComponent={CrashScreen}>{children}</ReactErrorBoundary>
);

export default ErrorBoundary;
