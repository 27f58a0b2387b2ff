import { useState } from 'react';

import { loadDeviceSettings } from '../state/deviceSettings.ts';
import { PersistentTag } from '../state/PersistentTag.ts';
import type { PhoneControls } from '../state/PhoneControls.ts';
import { TAG_KEY_PREFIX } from '../state/storageKeys.ts';
import type { CatalogTag } from './tagCatalog.ts';
import { useStoredValue } from './useStoredValue.ts';

interface Props {
  catalogTag: CatalogTag;
  getPhone: () => PhoneControls | undefined;
  onTap: () => void;
}

export function SelectedTag({ catalogTag, getPhone, onTap }: Props) {
  const [storedMemory, setStoredMemory] = useStoredValue(TAG_KEY_PREFIX + catalogTag.uid);
  const [hint, setHint] = useState<string | null>(null);
  const url = new PersistentTag(catalogTag).getUrl();

  function tapTag() {
    const phone = getPhone();
    const isScanning = phone?.hasOpenNfcSession();
    if (loadDeviceSettings().nfc !== 'available') {
      setHint('Turn NFC on first.');
      return;
    }
    if (!isScanning && !url) {
      setHint('This tag holds no link. Press Scan in the app first.');
      return;
    }

    // Outside a scan, a phone opens the tag's URL instead of passing the tag to the app.
    if (isScanning) void phone?.tapTag(catalogTag);
    else if (url) phone?.openLink(url);
    setHint(null);
    onTap();
  }

  return (
    <div className="card controls selected-tag">
      <div>
        <strong>{catalogTag.label}</strong>
        <code>{url ?? 'No link written'}</code>
      </div>
      <button className="action tap" onClick={tapTag}>
        Tap on the phone
      </button>
      <button
        className="action"
        disabled={!url}
        onClick={() => url && window.open(url, '_blank', 'width=390,height=844')}
      >
        Open as a finder without the app
      </button>
      <button className="action" disabled={!storedMemory} onClick={() => setStoredMemory(null)}>
        Reset tag
      </button>
      {hint && <p role="alert">{hint}</p>}
    </div>
  );
}
