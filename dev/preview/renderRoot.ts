import '@fontsource/roboto/400.css';
import '@fontsource/roboto/500.css';
import '@fontsource/roboto/600.css';
import '@fontsource/roboto/700.css';

import type { ReactNode } from 'react';
import { createRoot } from 'react-dom/client';

export function renderRoot(id: string, content: ReactNode): void {
  const container = document.body.appendChild(document.createElement('div'));
  container.id = id;
  createRoot(container).render(content);
}
