import { useRef } from 'react';

import { DeviceSection } from './DeviceSection.tsx';
import { LoginSection } from './LoginSection.tsx';
import { TagSection } from './TagSection.tsx';

const INBOX_URL = import.meta.env.VITE_INBOX_URL;

export function PreviewPage() {
  const frameRef = useRef<HTMLIFrameElement>(null);

  function restartApp() {
    frameRef.current?.contentWindow?.location.reload();
  }

  return (
    <main>
      <iframe
        ref={frameRef}
        className="phone"
        title="Phone"
        src={`/phone.html${location.search}`}
      />
      <div className="panel">
        <header>
          <img src="/logo.svg" alt="" />
          <div>
            <h1>Tapsake preview</h1>
            <p>The phone app, with simulated hardware</p>
          </div>
          {INBOX_URL && (
            <a className="action" href={INBOX_URL} target="_blank" rel="noreferrer">
              Email inbox
            </a>
          )}
          <button className="action" onClick={restartApp}>
            Restart app
          </button>
        </header>
        <TagSection getPhone={() => frameRef.current?.contentWindow?.phoneControls} />
        <div>
          <LoginSection onSessionChange={restartApp} />
          <DeviceSection />
        </div>
      </div>
    </main>
  );
}
