import { QueryClientProvider } from '@tanstack/react-query';

import AuthNavigator from './AuthNavigator';
import PlannerNavigator from './PlannerNavigator';
import ThemedNavigationContainer from './ThemedNavigationContainer';
import UserProvider from '../components/app/UserProvider';
import { SessionContext } from '../hooks/useSession';
import StartupErrorScreen from '../screens/StartupErrorScreen';
import { useSessionStore } from '../store/sessionStore';

const RootNavigator = () => {
  const status = useSessionStore((state) => state.status);
  const session = useSessionStore((state) => state.session);

  if (status === 'loading') return null;
  if (status === 'failed') return <StartupErrorScreen />;

  if (status === 'signedOut') {
    return (
      <ThemedNavigationContainer>
        <AuthNavigator />
      </ThemedNavigationContainer>
    );
  }

  return (
    <SessionContext value={session}>
      <QueryClientProvider client={session.queryClient}>
        <UserProvider>
          <ThemedNavigationContainer>
            <PlannerNavigator />
          </ThemedNavigationContainer>
        </UserProvider>
      </QueryClientProvider>
    </SessionContext>
  );
};

export default RootNavigator;
