/* The reversed column starts at the newest message and keeps its position as older ones load. */
.history {
  position: relative;
  display: flex;
  flex: 1;
  flex-direction: column-reverse;
  overflow-y: auto;
  padding: 4px 16px 12px;
  outline-offset: -2px;

  & > div {
    margin-bottom: auto;
  }

  & ol {
    padding: 0;
  }
}

.empty-history {
  display: grid;
  justify-items: center;
  gap: 8px;
  padding: 12vh 16px 16px;
  text-align: center;
  text-wrap: balance;
}

ol:not(:empty) ~ .empty-history {
  display: none;
}

.reply-hint {
  max-width: 18rem;
  margin: 24px auto 0;
}

/* The hint applies until the first reply, and only while one is possible. */
main:has(.message:not(.own), #read-only-reason:not(:empty)) .reply-hint {
  display: none;
}

.text-button {
  display: block;
  padding: 12px;
  color: var(--primary);
  font-size: 0.9375rem;
  font-weight: 500;
  text-align: center;
  text-decoration: none;
}

.message {
  display: flex;
  flex-direction: column;
  align-items: start;
  gap: 4px;
  margin-top: 8px;

  &.own {
    align-items: end;
  }
}

.day,
.time {
  color: var(--text-secondary);
  font-size: 0.8125rem;
}

.day {
  align-self: center;
  padding: 4px 0 8px;
}

.time {
  padding: 0 4px;

  & .icon {
    width: 16px;
    height: 16px;
    vertical-align: -3px;
  }

  & .read {
    color: var(--primary);
  }

  &.error {
    color: var(--error);
    text-align: right;
    text-wrap: balance;
  }
}

.bubble {
  --size: 40px;
  max-width: 82%;
  padding: 9px 14px;
  border-radius: 20px;
  color: var(--text);
  background: var(--surface);
  text-decoration: none;

  &.text {
    white-space: pre-wrap;
  }

  .own & {
    background: var(--primary);
  }

  .own &,
  .own & small {
    color: var(--on-primary);
  }
}

.photo img {
  display: block;
  width: 180px;
  height: 180px;
  border-radius: 20px;
  background: var(--surface-variant);
}

progress {
  overflow: hidden;
  width: 120px;
  height: 8px;
  margin: 4px;
  border: 0;
  border-radius: 4px;
  background: var(--surface-variant);
  appearance: none;

  &::-webkit-progress-bar {
    background: none;
  }

  &::-webkit-progress-value {
    background: var(--primary);
  }

  &::-moz-progress-bar {
    background: var(--primary);
  }
}

.visually-hidden {
  position: absolute;
  overflow: hidden;
  width: 1px;
  height: 1px;
  white-space: nowrap;
}
