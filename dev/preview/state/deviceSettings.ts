import { z } from 'zod';

import { DEVICE_SETTINGS_KEY } from './storageKeys.ts';

const deviceSettingsSchema = z.object({
  nfc: z.enum(['available', 'disabled', 'unsupported']).default('available'),
  network: z.enum(['online', 'offline']).default('online'),
  camera: z.enum(['granted', 'denied', 'unavailable']).default('granted'),
  location: z.enum(['granted', 'denied', 'unavailable']).default('granted'),
  notifications: z.enum(['granted', 'denied', 'undetermined']).default('granted'),
  appearance: z.enum(['auto', 'light', 'dark']).default('auto'),
  textSize: z.enum(['100%', '150%', '200%']).default('100%'),
});
export type DeviceSettings = z.infer<typeof deviceSettingsSchema>;

export function loadDeviceSettings(): DeviceSettings {
  return deviceSettingsSchema.parse(JSON.parse(localStorage.getItem(DEVICE_SETTINGS_KEY) ?? '{}'));
}

export function saveDeviceSettings(changes: Partial<DeviceSettings>): DeviceSettings {
  const settings = { ...loadDeviceSettings(), ...changes };
  localStorage.setItem(DEVICE_SETTINGS_KEY, JSON.stringify(settings));
  return settings;
}
