import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';

import { renderScreens } from './renderScreens';
import { TAB_ROUTES } from './routes';
import TabLayout from './TabLayout';
import { useNotificationRoute } from './useNotificationRoute';
import TabBar from '../components/navigation/TabBar';

const Tab = createBottomTabNavigator();

const renderTabBar = (props) => <TabBar {...props} />;

const renderTabLayout = (props) => <TabLayout {...props} />;

const TabNavigator = () => {
  useNotificationRoute();

  return (
    <Tab.Navigator
      tabBar={renderTabBar}
      screenLayout={renderTabLayout}
      screenOptions={{ headerShown: false }}
    >
      {renderScreens(Tab, TAB_ROUTES)}
    </Tab.Navigator>
  );
};

export default TabNavigator;
