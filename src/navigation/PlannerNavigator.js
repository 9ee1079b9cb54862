import { createNativeStackNavigator } from '@react-navigation/native-stack';

import { renderScreens } from './renderScreens';
import { EDITOR_ROUTES, FULL_SCREEN_ROUTES, ONBOARDING_ROUTES, PUSHED_ROUTES } from './routes';
import StackLayout from './StackLayout';
import TabNavigator from './TabNavigator';
import { useUser } from '../hooks/useUser';

const Stack = createNativeStackNavigator();

const renderStackLayout = (props) => <StackLayout {...props} />;

const PlannerNavigator = () => {
  const needsOnboarding = useUser().onboardedAt === null;

  return (
    <Stack.Navigator screenLayout={renderStackLayout} screenOptions={{ headerShown: false }}>
      {needsOnboarding ? (
        renderScreens(Stack, ONBOARDING_ROUTES)
      ) : (
        <>
          <Stack.Screen name="Tabs" component={TabNavigator} />
          {renderScreens(Stack, PUSHED_ROUTES)}
          <Stack.Group screenOptions={{ presentation: 'modal' }}>
            {renderScreens(Stack, EDITOR_ROUTES)}
          </Stack.Group>
          <Stack.Group screenOptions={{ presentation: 'fullScreenModal' }}>
            {renderScreens(Stack, FULL_SCREEN_ROUTES)}
          </Stack.Group>
        </>
      )}
    </Stack.Navigator>
  );
};

export default PlannerNavigator;
