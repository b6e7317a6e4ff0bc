import { registerRootComponent } from 'expo';
import { App } from '../App';
import { createDeviceServices } from '../src/services';
import { createInMemoryCollector } from './inMemoryCollector';

const services = { ...createDeviceServices(), collector: createInMemoryCollector() };

registerRootComponent(() => <App services={services} />);
