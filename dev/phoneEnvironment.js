import Constants from 'expo-constants';

import { deviceAdapters } from '../src/deviceAdapters';
import { createLocalPushGateway } from '../src/services/localPushGateway';
import { getServerUrl } from './serverUrl';

const [metroHostname] = Constants.expoConfig.hostUri.split(':');

export const baseUrl = getServerUrl(metroHostname);

export const adapters = {
  ...deviceAdapters,
  pushGateway: createLocalPushGateway(deviceAdapters.notifications),
};
