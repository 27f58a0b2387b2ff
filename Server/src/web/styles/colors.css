:root {
  color-scheme: light dark;
  --background: #f2f2f6;
  --surface: #ffffff;
  --surface-variant: #e7e7ec;
  --inset: #f2f2f6;
  --text: #111114;
  --text-secondary: #66666b;
  --separator: #d8d8dc;
  --primary: #1d5fdb;
  --on-primary: #ffffff;
  --primary-container: #e6eefd;
  --error: #c62d22;
  --success: #17692f;
  --success-container: #dff5e4;
  --danger: #b3261e;
  --danger-container: #fde4e1;
  --warning: #8a4b00;
  --warning-container: #ffebcf;
  --menu: #ffffff;
  --offline: #66666b;
  --blue-tile: #2b6fe8;
  --red-tile: #dc4437;
  --on-tile: #ffffff;
}

@media (prefers-color-scheme: dark) {
  :root {
    --background: #000000;
    --surface: #1c1c1e;
    --surface-variant: #2c2c2e;
    --inset: #2c2c2e;
    --text: #ffffff;
    --text-secondary: #a1a1a8;
    --separator: #3e3e40;
    --primary: #6aa5ff;
    --on-primary: #06142e;
    --primary-container: #14264a;
    --error: #ff7a6e;
    --success: #6edb8a;
    --success-container: #14301c;
    --danger: #ff8f85;
    --danger-container: #3d1815;
    --warning: #ffc069;
    --warning-container: #3a2708;
    --menu: #2c2c2e;
    --offline: #3e3e40;
  }
}

.primary {
  color: var(--primary);
  background: var(--primary-container);
}

.success {
  color: var(--success);
  background: var(--success-container);
}

.danger {
  color: var(--danger);
  background: var(--danger-container);
}

.warning {
  color: var(--warning);
  background: var(--warning-container);
}

.neutral {
  color: var(--text-secondary);
  background: var(--surface-variant);
}
