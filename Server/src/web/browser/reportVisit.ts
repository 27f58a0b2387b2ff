function isFreshNavigation(): boolean {
  const [entry] = performance.getEntriesByType('navigation');
  return entry instanceof PerformanceNavigationTiming && entry.type === 'navigate';
}

/** Logs a scan once the page is visible. A reload, Back or a restored tab is not a scan. */
export function reportVisit(): void {
  const visit = document.querySelector<HTMLDataElement>('#visit');
  if (!visit?.dataset.tagCode || !isFreshNavigation()) return;
  if (document.hidden) {
    document.addEventListener('visibilitychange', reportVisit, { once: true });
    return;
  }
  fetch(`/api/public/tags/${visit.dataset.tagCode}/visits`, {
    method: 'POST',
    headers: { 'Content-Type': 'application/json' },
    body: JSON.stringify({ id: visit.value }),
    keepalive: true,
  }).catch(() => window.addEventListener('online', reportVisit, { once: true }));
}
