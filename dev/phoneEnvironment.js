import Constants from 'expo-constants';

import { getServerUrl } from './serverUrl';
import { deviceAdapters } from '../src/deviceAdapters';
import { createLocalPushGateway } from '../src/services/localPushGateway';

const [metroHostname] = Constants.expoConfig.hostUri.split(':');

export const baseUrl = getServerUrl(metroHostname);

export const adapters = {
  ...deviceAdapters,
  pushGateway: createLocalPushGateway(deviceAdapters.notifications),
};
