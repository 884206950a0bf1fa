import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';

import App from './src/App';
import { createNativeServices } from './src/platform/createNativeServices';
import { readConfig } from './src/platform/readConfig';

const services = createNativeServices(readConfig());

preventAutoHideAsync();
registerRootComponent(() => <App services={services} />);
