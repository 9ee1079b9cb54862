import { registerRootComponent } from 'expo';

import App from './App';
import { deviceAdapters } from './src/deviceAdapters';
import { createApi } from './src/services/api/createApi';
import { createLocalPushGateway } from './src/services/localPushGateway';
import { createServerBilling } from './src/services/serverBilling';
import { attachSession } from './src/session/attachSession';

const baseUrl = process.env.EXPO_PUBLIC_API_URL;
if (!baseUrl?.startsWith('https://')) {
  throw new Error(`EXPO_PUBLIC_API_URL must start with https://, but is "${baseUrl}"`);
}

const api = createApi({ baseUrl, tokenStorage: deviceAdapters.tokenStorage });

const services = attachSession({
  ...deviceAdapters,
  api,
  billing: createServerBilling(api),
  pushGateway: createLocalPushGateway(deviceAdapters.notifications),
});

const ProductionApp = () => <App services={services} />;

registerRootComponent(ProductionApp);
