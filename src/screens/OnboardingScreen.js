import { createNativeStackNavigator } from '@react-navigation/native-stack';

import NameStep from '../components/onboarding/NameStep';
import RemindersStep from '../components/onboarding/RemindersStep';
import WakingHoursStep from '../components/onboarding/WakingHoursStep';
import WaterGoalStep from '../components/onboarding/WaterGoalStep';

const Stack = createNativeStackNavigator();

/** The steps are a stack of their own, so that the back button and gesture go one step back. */
const OnboardingScreen = () => (
  <Stack.Navigator screenOptions={{ headerShown: false }}>
    <Stack.Screen name="NameStep" component={NameStep} />
    <Stack.Screen name="WaterGoalStep" component={WaterGoalStep} />
    <Stack.Screen name="WakingHoursStep" component={WakingHoursStep} />
    <Stack.Screen name="RemindersStep" component={RemindersStep} />
  </Stack.Navigator>
);

export default OnboardingScreen;
