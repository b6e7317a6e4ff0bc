import { registerRootComponent } from 'expo';
import { App } from './App';
import { createCollectorClient, createDeviceServices } from './src/services';

const services = {
  ...createDeviceServices(),
  collector: createCollectorClient(process.env.EXPO_PUBLIC_COLLECTOR_URL),
};

registerRootComponent(() => <App services={services} />);
