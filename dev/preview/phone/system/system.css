#system {
  position: relative;
  z-index: 10000;
}

.system-bars {
  position: fixed;
  inset: 0;
  display: grid;
  align-content: space-between;
  pointer-events: none;
}

.status-bar {
  display: flex;
  align-items: center;
  gap: 4px;
  height: var(--inset-top);
  padding: 0 28px 0 36px;

  &::before {
    content: '10:24';
    flex: 1;
    font-weight: 600;
  }
}

.home-indicator {
  width: 134px;
  height: 5px;
  margin: 8px auto;
  border-radius: 3px;
  background: var(--text);
}

.notification-banner {
  position: fixed;
  top: var(--inset-top);
  left: 8px;
  display: grid;
  grid-template-columns: 38px 1fr;
  gap: 2px 10px;
  width: calc(100% - 16px);
  padding: 14px;
  border: 0;
  border-radius: 22px;
  background: light-dark(#fbfbfd, #353538);
  box-shadow: 0 8px 32px #0004;
  font: inherit;
  font-size: 15px;
  text-align: left;
  cursor: pointer;

  img {
    grid-row: span 2;
    align-self: center;
    width: 100%;
  }

  [data-text]::before {
    content: attr(data-text);
  }
}

.share-backdrop {
  position: fixed;
  inset: 0;
  display: grid;
  align-items: end;
  background: #0006;
}

.share-sheet {
  display: grid;
  gap: 8px;
  padding: 20px 16px calc(var(--inset-bottom) + 8px);
  border-radius: 20px 20px 0 0;
  background: var(--surface);

  h2 {
    margin: 0;
    font-size: 20px;
  }

  p {
    margin: 0 0 12px;
    color: var(--text-secondary);
    overflow-wrap: anywhere;
  }

  a,
  button {
    padding: 15px;
    border: 0;
    border-radius: 14px;
    background: var(--primary-container);
    color: var(--primary);
    font: inherit;
    font-weight: 600;
    text-align: center;
    text-decoration: none;
    cursor: pointer;
  }
}
