import { useRef } from 'react';

import { DeviceSection } from './DeviceSection.tsx';
import { EmailSection } from './EmailSection.tsx';
import { LoginSection } from './LoginSection.tsx';
import { TagSection } from './TagSection.tsx';

const INBOX_URL = import.meta.env.VITE_INBOX_URL;

export function PreviewPage() {
  const frameRef = useRef<HTMLIFrameElement>(null);

  function getPhone() {
    return frameRef.current?.contentWindow?.phoneControls;
  }

  // A narrow window shows the phone above the panel, where a control's effect would be off screen.
  function scrollToPhone() {
    frameRef.current?.scrollIntoView({ block: 'nearest' });
  }

  function restartApp() {
    frameRef.current?.contentWindow?.location.reload();
    scrollToPhone();
  }

  function openLink(url: string) {
    getPhone()?.openLink(url);
    scrollToPhone();
  }

  return (
    <main>
      <iframe
        ref={frameRef}
        className="phone"
        title="Phone"
        src={`/phone.html${location.search}`}
      />
      <nav aria-label="Preview">
        <a href="#top">App</a>
        <a href="#logins">Test logins</a>
        <a href="#tags">Tap a tag</a>
        <a href="#settings">Settings</a>
      </nav>
      <div className="panel">
        <header>
          <img src="/logo.svg" alt="" />
          <div>
            <h1>Tapsake preview</h1>
            <p>The app, with simulated hardware</p>
          </div>
          <button className="action" onClick={restartApp}>
            Restart app
          </button>
        </header>
        <div>
          <LoginSection onSessionChange={restartApp} />
          {INBOX_URL && <EmailSection inboxUrl={INBOX_URL} onOpenLink={openLink} />}
          <DeviceSection />
        </div>
        <TagSection getPhone={getPhone} onTap={scrollToPhone} />
      </div>
    </main>
  );
}
