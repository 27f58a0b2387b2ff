@import './base.css';
@import './colors.css';
@import './controls.css';
@import './tag.css';

body {
  max-width: 30rem;
  min-height: min(100dvh, 54rem);
  margin: 0 auto;
  padding: 0 16px max(16px, env(safe-area-inset-bottom));
}

body,
main,
.view {
  display: flex;
  flex: 1;
  flex-direction: column;
}

.view {
  gap: 20px;
}

.brand {
  display: flex;
  align-items: center;
  justify-content: center;
  gap: 8px;
  min-height: 56px;
  font-weight: 700;
}

.actions {
  display: grid;
  gap: 12px;
  margin-top: auto;
}

.hero {
  display: grid;
  flex: 1;
  place-content: center;
  justify-items: center;
  gap: 8px;
  padding: 16px;
  text-align: center;
  text-wrap: balance;
}

.illustration {
  height: min(180px, 20vh);
  margin-bottom: 8px;
}

.steps {
  padding: 4px 0;
  counter-reset: step;

  & li {
    display: flex;
    gap: 12px;
    padding: 12px 16px;
    counter-increment: step;
  }

  & li::before {
    content: counter(step);
    flex: none;
    width: 30px;
    height: 30px;
    border-radius: 50%;
    color: var(--primary);
    background: var(--primary-container);
    font-weight: 700;
    line-height: 30px;
    text-align: center;
  }
}

.prose {
  padding-top: 8px;

  & section {
    padding: 16px;
  }

  & section,
  & ul {
    display: grid;
    gap: 8px;
  }

  & ul {
    padding-left: 20px;
  }
}

.site-links {
  display: grid;
  grid-template-columns: 1fr 1fr;
  margin-top: 20px;
  padding-top: 8px;
  border-top: 1px solid var(--separator);
  font-size: 0.875rem;
  text-align: center;

  & a {
    padding: 13px 4px;
    text-decoration: none;
  }
}
