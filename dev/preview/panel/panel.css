@import '../colors.css';

main {
  display: flex;
  align-items: start;
  justify-content: center;
  gap: 40px;
  padding: 20px 24px;
  font-size: 14px;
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
small {
  display: block;
  color: var(--text-secondary);
  font-size: 13px;
  font-weight: 400;
}

[role='alert'] {
  color: light-dark(#b3261e, #ff8f85);
}

nav {
  display: none;
}

.phone {
  position: sticky;
  top: 20px;
  flex: none;
  width: 390px;
  height: clamp(568px, 100vh - 56px, 844px);
  border: 8px solid light-dark(#17171a, #3e3e40);
  border-radius: 52px;
  box-shadow: 0 20px 50px #0003;
}

.panel {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(min(340px, 100%), 1fr));
  column-gap: 24px;
  width: min(780px, 100% - 24px);

  header {
    display: flex;
    grid-column: 1 / -1;
    align-items: center;
    gap: 12px;

    img {
      width: 48px;
    }

    div {
      flex: 1;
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
    margin-block: 8px;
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
  gap: 8px;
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

.chips button {
  padding: 6px 10px;
  border-radius: 14px;
  background: light-dark(var(--background), var(--surface-variant));
  font-size: 13px;
}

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

.controls {
  display: flex;
  flex-wrap: wrap;
  gap: 6px;
  padding: 12px 16px;

  div,
  h3,
  p {
    width: 100%;
  }

  .action {
    flex: auto;
    text-align: center;
  }

  form {
    display: grid;
    flex: 1 1 340px;
    grid-template-columns: minmax(0, 1fr) auto;
    gap: 6px;
  }

  input {
    padding-inline: 10px;
    border: 1px solid var(--separator);
    border-radius: 10px;
    background: none;
    font: inherit;
  }
}

.selected-tag {
  margin-bottom: 12px;

  strong {
    font-size: 17px;
  }

  code {
    display: block;
    margin-block: 4px;
    color: var(--text-secondary);
    font-size: 13px;
    overflow-wrap: anywhere;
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
  font-weight: 500;

  &:not(:first-child) {
    margin-top: 4px;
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

/* In a narrow window the app fills the first screen, and a bar links to the panel below it. */
@media (width < 860px) {
  main {
    flex-direction: column;
    align-items: center;
    gap: 64px;
    padding: 0 0 64px;
  }

  .phone {
    position: static;
    width: min(430px, 100%);
    height: calc(100dvh - 44px);
    border: 0;
    border-radius: 0;
    box-shadow: none;
  }

  section {
    scroll-margin-top: 12px;
  }

  nav {
    position: fixed;
    inset: auto 0 0;
    z-index: 1;
    display: flex;
    background: #2c2c2e;

    a {
      flex: auto;
      color: #ffffff;
      font-weight: 600;
      line-height: 44px;
      text-align: center;
      text-decoration: none;
    }
  }

  .selected-tag {
    position: sticky;
    top: 0;
    box-shadow: 0 2px 8px #0002;
  }
}
