import { registerRootComponent } from 'expo';
import { Platform } from 'react-native';

import App from '../App';
import { createFakeBilling } from './fakeBilling';
import { createApi } from '../src/services/api/createApi';
import { attachSession } from '../src/session/attachSession';

// Each environment imports modules that fail in the other, so only one of them is loaded.
const { baseUrl, adapters } =
  Platform.OS === 'web' ? require('./previewEnvironment') : require('./phoneEnvironment');

const api = createApi({ baseUrl, tokenStorage: adapters.tokenStorage });
const services = attachSession({ ...adapters, api, billing: createFakeBilling(api) });

const DevelopmentApp = () => <App services={services} />;

registerRootComponent(DevelopmentApp);
