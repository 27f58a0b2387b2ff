import axios from 'axios';
import { useState } from 'react';

import { SEED_LOGINS, SEED_PASSWORD } from '../../seed/logins.ts';
import { SERVER_URL } from '../serverUrl.ts';
import { SESSION_KEY } from '../state/storageKeys.ts';
import { useStoredValue } from './useStoredValue.ts';

export function LoginSection({ onSessionChange }: { onSessionChange: () => void }) {
  const [sessionJson, setSessionJson] = useStoredValue(SESSION_KEY);
  const [errorMessage, setErrorMessage] = useState<string | null>(null);

  async function signIn(email: string) {
    try {
      const response = await axios.post(`${SERVER_URL}/api/sessions`, {
        email,
        password: SEED_PASSWORD,
      });
      setSessionJson(JSON.stringify(response.data));
      setErrorMessage(null);
      onSessionChange();
    } catch (error) {
      setErrorMessage(`Could not sign in as ${email}. ${String(error)}`);
    }
  }

  return (
    <section id="logins">
      <h2>1. Sign in</h2>
      <p>Press a person. Every password is “{SEED_PASSWORD}”.</p>
      <div className="card">
        {Object.values(SEED_LOGINS).map(({ email, displayName, description }) => (
          <button
            key={email}
            className="row"
            aria-pressed={sessionJson?.includes(`"${email}"`) ?? false}
            onClick={() => void signIn(email)}
          >
            <span>
              {displayName}
              <small>{description}</small>
            </span>
            <small>{email}</small>
          </button>
        ))}
      </div>
      {errorMessage && <p role="alert">{errorMessage}</p>}
    </section>
  );
}
