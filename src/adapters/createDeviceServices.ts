import type { Services } from '../services/services';
import { createAudioService } from './audio/createAudioService';
import { cameraService } from './cameraService';
import { clockService } from './clockService';
import { createConnectivityService } from './createConnectivityService';
import { createDisplayService } from './createDisplayService';
import { createExportService } from './createExportService';
import { createProximityService } from './createProximityService';
import { deviceInfoService } from './deviceInfoService';
import { fileStorage } from './fileStorage';
import { lifecycleService } from './lifecycleService';
import { motionService } from './motionService';
import { permissionService } from './permissionService';
import { systemService } from './systemService';
import { vibrationService } from './vibrationService';

/** Call once per process: the services serialise access to hardware that the process shares. */
export function createDeviceServices({ billing }: Pick<Services, 'billing'>): Services {
  return {
    audio: createAudioService(),
    billing,
    camera: cameraService,
    clock: clockService,
    connectivity: createConnectivityService(),
    deviceInfo: deviceInfoService,
    display: createDisplayService(),
    exporter: createExportService(),
    files: fileStorage,
    lifecycle: lifecycleService,
    motion: motionService,
    permissions: permissionService,
    proximity: createProximityService(),
    system: systemService,
    vibration: vibrationService,
  };
}
