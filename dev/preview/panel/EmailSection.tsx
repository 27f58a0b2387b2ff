import axios from 'axios';
import { useState } from 'react';

interface Props {
  inboxUrl: string;
  onOpenLink: (url: string) => void;
}

export function EmailSection({ inboxUrl, onOpenLink }: Props) {
  const [linkUrl, setLinkUrl] = useState('');
  const [statusMessage, setStatusMessage] = useState<string | null>(null);

  async function sendLoanReminders() {
    try {
      const response = await axios.post<{ reminderCount: number }>('/send-loan-reminders');
      setStatusMessage(
        `Reminders sent: ${response.data.reminderCount}. A loan gets at most one a day.`,
      );
    } catch (error) {
      setStatusMessage(`Could not send the reminders. ${String(error)}`);
    }
  }

  return (
    <section>
      <h2>Email</h2>
      <div className="card controls">
        <a className="action" href={inboxUrl} target="_blank" rel="noreferrer">
          Open the inbox
        </a>
        <button className="action" onClick={() => void sendLoanReminders()}>
          Send loan reminders now
        </button>
        <form action={() => onOpenLink(linkUrl)}>
          <input
            type="url"
            required
            aria-label="Link from an email"
            placeholder="Paste a link from an email"
            value={linkUrl}
            onChange={(event) => setLinkUrl(event.target.value)}
          />
          <button className="action">Open in the app</button>
        </form>
        {statusMessage && <p role="status">{statusMessage}</p>}
      </div>
    </section>
  );
}
