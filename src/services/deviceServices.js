import { cache } from './cache';
import { clipboard } from './clipboard';
import { createConnectivity } from './connectivity';
import { device } from './device';
import { photoLibrary } from './photoLibrary';
import { createRecogniser } from './recogniser/recogniser';
import { sharing } from './sharing/sharing';
import { storage } from './storage';
import { systemSettings } from './systemSettings';

/** Returns every service except `collector`, which each entry point supplies. */
export function createDeviceServices() {
  return {
    cache,
    clipboard,
    connectivity: createConnectivity(),
    device,
    photoLibrary,
    recogniser: createRecogniser(),
    sharing,
    storage,
    systemSettings,
  };
}
