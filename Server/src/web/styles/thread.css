@import './base.css';
@import './colors.css';
@import './controls.css';
@import './messages.css';

body {
  max-width: 40rem;
  height: 100dvh;
  margin: 0 auto;
  box-shadow: 0 0 0 1px var(--separator);
}

body,
main {
  display: flex;
  flex: 1;
  flex-direction: column;
  min-height: 0;
}

header {
  position: relative;
  background: var(--surface);

  & > div {
    border-bottom: 1px solid var(--separator);
  }

  & .bar {
    padding: 2px 6px;
  }

  & .menu {
    top: 46px;
    right: 12px;
    width: 12rem;
  }
}

h1 {
  font-size: 1.0625rem;
  letter-spacing: 0;
  line-height: 44px;
  text-align: center;
}

.banner {
  --size: 44px;
  padding: 10px 16px;

  & .button {
    min-height: 44px;
    margin-top: 10px;
  }
}

.bar {
  display: flex;
  align-items: end;
  gap: 6px;
}

.icon-button {
  display: grid;
  flex: none;
  place-items: center;
  width: 44px;
  height: 44px;
  border-radius: 50%;
  color: var(--primary);
  cursor: pointer;

  &::-webkit-details-marker {
    display: none;
  }

  &:active {
    opacity: 0.7;
  }
}

.menu {
  position: absolute;
  z-index: 1;
  overflow: hidden;
  border-radius: 12px;
  background: var(--menu);
  box-shadow:
    0 0 0 1px var(--separator),
    0 8px 24px #0003;

  & > * {
    width: 100%;
    padding: 13px 16px;
    box-shadow: 0 1px var(--separator);
    text-align: left;
  }

  & :disabled {
    opacity: 0.5;
  }

  & .destructive {
    display: block;
    color: var(--error);
    text-decoration: none;
  }
}

.file-form input {
  width: 100%;
  margin: 8px 0 12px;
  color: var(--text-secondary);
  font-size: 0.875rem;

  &::file-selector-button {
    min-height: 44px;
    margin-right: 12px;
    padding: 0 16px;
    border: 0;
    border-radius: 14px;
    color: var(--primary);
    background: var(--primary-container);
    font: inherit;
    font-weight: 600;
  }
}

.offline {
  display: flex;
  align-items: center;
  justify-content: center;
  gap: 6px;
  padding: 6px;
  color: var(--on-tile);
  background: var(--offline);
  font-size: 0.875rem;
  font-weight: 600;

  & .icon {
    width: 18px;
    height: 18px;
  }

  &:not([hidden]) ~ .composer textarea {
    border-color: transparent;
    background: var(--surface-variant);
  }

  &:not([hidden]) ~ .composer .send {
    color: var(--text-secondary);
    background: var(--surface-variant);
  }
}

.composer {
  position: relative;
  display: flex;
  flex-direction: column;
  gap: 8px;
  padding: 8px 12px max(8px, env(safe-area-inset-bottom));
  border-top: 1px solid var(--separator);
  background: var(--surface);

  & .footnote {
    padding: 6px 0;
    text-wrap: balance;
  }

  & .footnote:empty {
    display: none;
  }

  & .menu {
    bottom: calc(100% + 8px);
    width: min(23rem, 100vw - 24px);
  }

  & textarea {
    max-height: 8rem;
    padding: 10px 16px;
    border: 1px solid var(--separator);
    border-radius: 22px;
    outline-offset: -1px;
    resize: none;
    field-sizing: content;
  }
}

.send {
  color: var(--on-primary);
  background: var(--primary);

  &:disabled {
    color: var(--primary);
    background: var(--primary-container);
  }
}

.viewer {
  width: 100%;
  max-width: none;
  height: 100%;
  max-height: none;
  padding: 0;
  border: 0;
  background: black;

  & img {
    display: block;
    width: 100%;
    height: 100%;
    object-fit: contain;
  }

  & button {
    position: absolute;
    top: 12px;
    right: 12px;
    color: white;
    background: #0009;
  }
}
