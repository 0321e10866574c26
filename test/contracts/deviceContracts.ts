/** The contract of every device adapter. */
import { MEDIA_CONTRACTS } from './mediaContracts';
import { SENSOR_CONTRACTS } from './sensorContracts';
import { STORAGE_CONTRACTS } from './storageContracts';
import { SYSTEM_UI_CONTRACTS } from './systemUiContracts';

export const DEVICE_CONTRACTS = {
  ...MEDIA_CONTRACTS,
  ...SENSOR_CONTRACTS,
  ...STORAGE_CONTRACTS,
  ...SYSTEM_UI_CONTRACTS,
};
