import { useEffect, useState } from 'react';

import type { BrowserShareService, SharedContent } from '../services/BrowserShareService.ts';

export function ShareSheet({ sharing }: { sharing: BrowserShareService }) {
  const [content, setContent] = useState<SharedContent | null>(null);

  useEffect(() => sharing.shareListeners.subscribe(setContent), [sharing]);

  if (!content) return null;
  return (
    <div className="share-backdrop">
      <div className="share-sheet" role="dialog" aria-label="System share sheet">
        <h2>Share</h2>
        <p>{content.text ?? `${content.name} · ${Math.ceil(content.byteCount / 1000)} kB`}</p>
        <a href={content.uri} download={content.name}>
          Save to Files
        </a>
        <button onClick={() => setContent(null)}>Done</button>
      </div>
    </div>
  );
}
