import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';

import { TAB_ROUTES } from './routes';
import { useNotificationStore } from '../store/notificationStore';

/** Opens the screen of a tapped notification, also of one tapped before the app had started. */
export const useNotificationRoute = () => {
  const navigation = useNavigation();
  const pendingRoute = useNotificationStore((state) => state.pendingRoute);

  useEffect(() => {
    if (pendingRoute === null) return;

    const { name, params } = pendingRoute;
    useNotificationStore.setState({ pendingRoute: null });
    if (name in TAB_ROUTES) navigation.navigate('Tabs', { screen: name, params }, { pop: true });
    else navigation.push(name, params);
  }, [navigation, pendingRoute]);
};
