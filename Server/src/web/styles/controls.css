.button {
  display: flex;
  align-items: center;
  justify-content: center;
  gap: 8px;
  width: 100%;
  min-height: 50px;
  padding: 8px 16px;
  border-radius: 14px;
  color: var(--on-primary);
  background: var(--primary);
  font-weight: 600;
  text-decoration: none;

  &.tonal {
    color: var(--primary);
    background: var(--primary-container);
  }

  &:active,
  &:disabled {
    opacity: 0.7;
  }

  & .icon {
    width: 20px;
    height: 20px;
  }
}

/* While its form is being sent, a spinner replaces the button's icon. */
.button[aria-busy='true'] .icon {
  border: 2px solid;
  border-top-color: transparent;
  border-radius: 50%;
  fill: none;

  @media (prefers-reduced-motion: no-preference) {
    animation: spin 800ms linear infinite;
  }
}

@keyframes spin {
  to {
    transform: rotate(1turn);
  }
}

.field {
  display: block;
  padding: 10px 14px;
  border: 2px solid transparent;
  border-radius: 12px;
  color: var(--text-secondary);
  background: var(--surface);

  &:focus-within {
    border-color: var(--primary);
    color: var(--primary);
  }

  &:has([aria-invalid='true']) {
    border-color: var(--error);
    color: var(--error);
  }

  & span {
    display: block;
    font-size: 0.8125rem;
    font-weight: 500;
  }

  & input,
  & textarea {
    display: block;
    width: 100%;
    margin-top: 2px;
    outline: 0;
    color: var(--text);
    resize: none;
  }

  & .code {
    font-family: ui-monospace, monospace;
    text-transform: uppercase;
  }
}

.hint {
  margin: 8px 16px 0;
  color: var(--text-secondary);
  font-size: 0.875rem;

  &:empty,
  .error + & {
    display: none;
  }

  &.error {
    color: var(--error);
  }
}

.switch {
  flex: none;
  width: 51px;
  height: 31px;
  padding: 2px;
  border-radius: 99px;
  background: var(--text-secondary);
  appearance: none;

  &::before {
    content: '';
    display: block;
    width: 27px;
    height: 27px;
    border-radius: 50%;
    background: var(--on-tile);

    @media (prefers-reduced-motion: no-preference) {
      transition: transform 150ms;
    }
  }

  &:checked {
    background: var(--primary);
  }

  &:checked::before {
    transform: translateX(20px);
  }
}

.pin-option {
  display: grid;
  gap: 12px;
  padding: 12px 16px;

  & .notice {
    margin-bottom: 4px;
  }
}
