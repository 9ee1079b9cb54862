import { createNativeStackNavigator } from '@react-navigation/native-stack';

import { renderScreens } from './renderScreens';
import { AUTH_ROUTES } from './routes';

const Stack = createNativeStackNavigator();

const AuthNavigator = () => (
  <Stack.Navigator screenOptions={{ headerShown: false }}>
    {renderScreens(Stack, AUTH_ROUTES)}
  </Stack.Navigator>
);

export default AuthNavigator;
