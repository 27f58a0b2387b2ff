/* "Message owner" swaps the two views without a script or a request. Older browsers show both. */
@supports selector(:has(*)) {
  main:has(#message:target) #item,
  main:not(:has(#message:target)) #item + #composer {
    display: none;
  }
}

#composer {
  padding-top: 8px;
}

#message {
  scroll-margin-top: 100vh;
}

/* Keeps Send on the first screen of a small phone. */
@media (max-width: 22.5rem) {
  #composer {
    gap: 12px;
    padding-top: 0;
  }

  #message {
    height: 4.5em;
  }
}

.item-photo {
  display: block;
  width: 100%;
  aspect-ratio: 8 / 7;
  max-height: 42vh;
  background: var(--surface-variant);
  object-fit: cover;
}

.item-placeholder {
  display: grid;
  place-items: center;
  aspect-ratio: 2;

  & .icon {
    width: 72px;
    height: 72px;
  }
}

.item-details {
  display: grid;
  gap: 14px;
  padding: 22px 16px 16px;

  & .row {
    margin-bottom: 4px;
  }

  & .compact {
    font-size: 1.25rem;
    line-height: 1.25;
  }
}

.inset {
  padding: 12px 16px;
  border-radius: 12px;
  background: var(--inset);

  & h2 {
    margin-bottom: 2px;
    color: var(--text-secondary);
    font-size: 0.8125rem;
    font-weight: 500;
  }

  & p {
    white-space: pre-line;
  }
}

.sticky {
  position: sticky;
  bottom: 0;
  margin-bottom: -12px;
  padding-bottom: max(12px, env(safe-area-inset-bottom));
  background: var(--background);
  box-shadow: 0 -12px var(--background);
}
