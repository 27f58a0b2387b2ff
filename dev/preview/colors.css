:root {
  color-scheme: light dark;
  --font-family: -apple-system, BlinkMacSystemFont, 'Segoe UI', Roboto, sans-serif;
  --background: light-dark(#f2f2f6, #0c0c0d);
  --surface: light-dark(#ffffff, #1c1c1e);
  --surface-variant: light-dark(#e7e7ec, #2c2c2e);
  --text: light-dark(#111114, #ffffff);
  --text-secondary: light-dark(#5b5b60, #a1a1a8);
  --separator: light-dark(#d8d8dc, #3e3e40);
  --primary: light-dark(#1d5fdb, #6aa5ff);
  --on-primary: light-dark(#ffffff, #06142e);
  --primary-container: light-dark(#e6eefd, #14264a);
  --scan-accent: #ffd633;
  --on-scan-accent: #2b2100;
}

body {
  margin: 0;
  background: var(--background);
  color: var(--text);
  font-family: var(--font-family);
}
