import { useTranslation } from 'react-i18next';

import ErrorState from '../components/common/ErrorState';
import Screen from '../components/common/Screen';
import { useServices } from '../hooks/useServices';

const StartupErrorScreen = () => {
  const { t } = useTranslation();
  const { sessionManager } = useServices();

  return (
    <Screen hasBottomInset>
      <ErrorState message={t('sync.startupError')} onRetry={sessionManager.restoreSession} />
    </Screen>
  );
};

export default StartupErrorScreen;
