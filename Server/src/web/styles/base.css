* {
  box-sizing: border-box;
  margin: 0;
}

[hidden] {
  display: none !important;
}

:focus-visible {
  outline: 2px solid var(--primary);
  outline-offset: 2px;
}

body {
  color: var(--text);
  background: var(--background);
  font:
    1.0625rem/1.35 -apple-system,
    Roboto,
    system-ui,
    sans-serif;
  overflow-wrap: anywhere;
  -webkit-tap-highlight-color: transparent;
}

h1 {
  font-size: 1.75rem;
  line-height: 1.15;
  letter-spacing: -0.02em;
}

h2 {
  font-size: 1.25rem;
}

a {
  color: var(--primary);
}

strong {
  display: block;
  font-weight: 500;
}

small {
  display: block;
  color: var(--text-secondary);
  font-size: 0.875rem;
}

button,
input,
textarea {
  padding: 0;
  border: 0;
  color: inherit;
  background: none;
  font: inherit;
}

button {
  cursor: pointer;
}

::placeholder {
  color: var(--text-secondary);
}

.secondary {
  color: var(--text-secondary);
}

.icon,
.logo {
  flex: none;
  width: 24px;
  height: 24px;
  fill: currentColor;
}

.card {
  overflow: hidden;
  border-radius: 12px;
  background: var(--surface);
}

.row {
  display: flex;
  align-items: center;
  gap: 12px;
}

.grow {
  flex: 1;
  min-width: 0;
}

.truncated {
  overflow: hidden;
  text-overflow: ellipsis;
  white-space: nowrap;
}

.chip {
  flex: none;
  padding: 3px 10px;
  border-radius: 99px;
  font-size: 0.8125rem;
  font-weight: 600;
}

.thumbnail,
.tile {
  display: grid;
  flex: none;
  place-items: center;
  width: var(--size, 56px);
  height: var(--size, 56px);
  border-radius: 23%;
}

.tile {
  --size: 30px;
  color: var(--on-tile);
  background: var(--red-tile);

  &.blue {
    background: var(--blue-tile);
  }

  & .icon {
    width: 60%;
    height: 60%;
  }
}

.hero-icon {
  display: grid;
  margin-bottom: 12px;
  padding: 24px;
  border-radius: 50%;

  & .icon {
    width: 48px;
    height: 48px;
  }
}

.notice {
  display: flex;
  align-items: center;
  gap: 12px;
  padding: 12px;
  border-radius: 10px;

  & small {
    color: inherit;
  }
}

.footnote {
  color: var(--text-secondary);
  font-size: 0.875rem;
  text-align: center;

  & .icon {
    width: 16px;
    height: 16px;
    margin-right: 4px;
    vertical-align: -3px;
  }
}
