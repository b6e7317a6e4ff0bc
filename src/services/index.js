export { createCollectorClient } from './collectorClient';
export { createDeviceServices } from './deviceServices';
