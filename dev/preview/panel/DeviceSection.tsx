import { useState } from 'react';

import {
  type DeviceSettings,
  loadDeviceSettings,
  saveDeviceSettings,
} from '../state/deviceSettings.ts';

const PERMISSION_LABELS = { granted: 'Allow', denied: 'Deny', unavailable: 'None' };

export function DeviceSection() {
  return (
    <section id="settings">
      <h2>Phone settings</h2>
      <div className="card">
        <SettingRow
          name="nfc"
          label="NFC"
          options={{ available: 'On', disabled: 'Off', unsupported: 'None' }}
        />
        <SettingRow
          name="network"
          label="Network"
          options={{ online: 'Online', offline: 'Offline' }}
        />
        <SettingRow name="camera" label="Camera" options={PERMISSION_LABELS} />
        <SettingRow name="location" label="Location" options={PERMISSION_LABELS} />
        <SettingRow
          name="notifications"
          label="Notifications"
          options={{ granted: 'Allow', denied: 'Deny', undetermined: 'Ask' }}
        />
        <SettingRow
          name="appearance"
          label="Appearance"
          options={{ auto: 'Auto', light: 'Light', dark: 'Dark' }}
        />
        <SettingRow
          name="textSize"
          label="Text size"
          options={{ '100%': '100%', '150%': '150%', '200%': '200%' }}
        />
      </div>
    </section>
  );
}

interface SettingRowProps<Name extends keyof DeviceSettings> {
  name: Name;
  label: string;
  options: Record<DeviceSettings[Name], string>;
}

function SettingRow<Name extends keyof DeviceSettings>({
  name,
  label,
  options,
}: SettingRowProps<Name>) {
  const [settings, setSettings] = useState(loadDeviceSettings);

  return (
    <div className="row" role="group" aria-label={label}>
      {label}
      <div className="segments">
        {Object.entries<string>(options).map(([value, optionLabel]) => (
          <button
            key={value}
            aria-pressed={settings[name] === value}
            onClick={() => setSettings(saveDeviceSettings({ [name]: value }))}
          >
            {optionLabel}
          </button>
        ))}
      </div>
    </div>
  );
}
