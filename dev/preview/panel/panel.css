@import '../colors.css';

main {
  display: flex;
  align-items: start;
  justify-content: center;
  gap: 40px;
  padding: 20px 24px;
  font-size: 14px;

  @media (width < 860px) {
    flex-direction: column;
    align-items: center;
    padding-inline: 0;
  }
}

button {
  border: 0;
  background: none;
  color: inherit;
  font: inherit;
  cursor: pointer;

  &:disabled {
    opacity: 0.45;
    cursor: default;
  }

  &:enabled:active {
    opacity: 0.7;
  }
}

h1,
h2,
h3,
p {
  margin: 0;
}

p,
h3,
small,
code {
  display: block;
  color: var(--text-secondary);
  font-size: 13px;
  font-weight: 400;
}

.phone {
  flex: none;
  width: min(390px, 100vw - 16px);
  height: clamp(568px, 100vh - 56px, 844px);
  border: 8px solid light-dark(#17171a, #3e3e40);
  border-radius: 52px;
  box-shadow: 0 20px 50px #0003;

  @media (width >= 860px) {
    position: sticky;
    top: 20px;
  }
}

.panel {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(340px, 1fr));
  gap: 4px 24px;
  width: min(780px, 100% - 24px);

  header {
    display: flex;
    flex-wrap: wrap;
    grid-column: 1 / -1;
    align-items: center;
    gap: 12px;

    img {
      width: 48px;
    }

    div {
      flex: 1 0 auto;
    }
  }

  h1 {
    font-size: 24px;
  }

  h2 {
    margin: 16px 0 8px;
    font-size: 17px;
  }

  section > p {
    margin: 8px 16px 0;
  }
}

.card {
  overflow: hidden;
  border-radius: 12px;
  background: var(--surface);
}

.row {
  display: flex;
  box-sizing: border-box;
  align-items: center;
  justify-content: space-between;
  width: 100%;
  padding: 9px 16px;
  font-weight: 500;
  text-align: left;

  & + & {
    border-top: 1px solid var(--surface-variant);
  }

  &[aria-pressed='true'] {
    background: var(--primary-container);
  }
}

.badge,
.chips button {
  padding: 6px 10px;
  border-radius: 14px;
  background: light-dark(var(--background), var(--surface-variant));
  font-size: 13px;
}

[aria-pressed='true'] .badge,
.chips [aria-pressed='true'] {
  background: var(--primary);
  color: var(--on-primary);
}

.action {
  padding: 10px;
  border-radius: 10px;
  background: var(--primary-container);
  color: var(--primary);
  font-size: 13px;
  font-weight: 600;
  text-decoration: none;
}

.selected-tag,
.chips {
  display: flex;
  flex-wrap: wrap;
  gap: 6px;
  padding: 16px;
}

.selected-tag {
  margin-bottom: 12px;

  div,
  p {
    width: 100%;
  }

  strong {
    font-size: 17px;
  }

  code {
    margin: 4px 0 8px;
    overflow-wrap: anywhere;
  }

  .action {
    flex: auto;
  }

  .tap {
    width: 100%;
    height: 44px;
    border-radius: 22px;
    background: var(--scan-accent);
    color: var(--on-scan-accent);
    font-size: 16px;
  }
}

.chips h3 {
  width: 100%;
  font-weight: 500;

  &:not(:first-child) {
    margin-top: 10px;
  }
}

.segments {
  display: flex;
  width: 190px;
  padding: 2px;
  border-radius: 9px;
  background: var(--surface-variant);

  button {
    flex: 1;
    padding: 6px 0;
    border-radius: 7px;
    font-size: 13px;
  }

  [aria-pressed='true'] {
    background: light-dark(#ffffff, #5b5b60);
    box-shadow: 0 1px 3px #0002;
  }
}
