import axios from 'axios';
import { useEffect, useState, type ReactElement } from 'react';
import type { AuthService } from '../../../src/services/auth/createAuthService';
import { EMPTY_ACCOUNT, FARM_ACCOUNT } from '../../server/demo/demoAccounts';
import {
  FAULT_COOKIE_NAME,
  FAULT_MODES,
  parseFaultMode,
  type DevStatus,
  type FaultMode,
} from '../../server/devApi';

const POLL_INTERVAL_MS = 2000;

const BACKEND_LABELS: Record<DevStatus['backendKind'], string> = {
  postgres: 'PostgreSQL',
  fake: 'fake server (DATABASE_URL is not set)',
};

const FAULT_LABELS: Record<FaultMode, string> = {
  none: 'None',
  delay: 'Delay of 12 s',
  offline: 'Offline',
  unauthorized: '401 for every token',
  conflict: '409 for machine writes',
};

function useDevStatus(): DevStatus | null {
  const [status, setStatus] = useState<DevStatus | null>(null);
  useEffect(() => {
    function loadStatus(): void {
      axios.get<DevStatus>('/dev-api/status').then(
        ({ data }) => setStatus(data),
        () => setStatus(null),
      );
    }
    loadStatus();
    const timer = setInterval(loadStatus, POLL_INTERVAL_MS);
    return () => clearInterval(timer);
  }, []);
  return status;
}

export function ServerSection({ auth }: { auth: AuthService }): ReactElement {
  const [signInError, setSignInError] = useState('');
  const status = useDevStatus();
  return (
    <section>
      <h2>Server</h2>
      <div>
        Backend: {status ? BACKEND_LABELS[status.backendKind] : 'unreachable'}
      </div>
      <div>Sign in as:</div>
      {[FARM_ACCOUNT, EMPTY_ACCOUNT].map(account => (
        <button
          key={account.id}
          onClick={() =>
            auth.signIn(account).then(
              () => setSignInError(''),
              (error: Error) => setSignInError(error.message),
            )
          }
        >
          {account.email}
        </button>
      ))}
      <div>
        {signInError || (
          <>
            Their password is <code>{FARM_ACCOUNT.password}</code>
          </>
        )}
      </div>
      <label>
        Fault mode
        <select
          defaultValue={parseFaultMode(document.cookie)}
          onChange={({ target }) => {
            document.cookie = `${FAULT_COOKIE_NAME}=${target.value}; path=/`;
          }}
        >
          {FAULT_MODES.map(mode => (
            <option key={mode} value={mode}>
              {FAULT_LABELS[mode]}
            </option>
          ))}
        </select>
      </label>
      <div>Inbox: {!status?.latestMails.length && 'empty'}</div>
      {status?.latestMails.map(({ id, to, subject, text }, index) => (
        <details key={id} open={index === 0}>
          <summary>
            {to}: {subject}
          </summary>
          {text}
        </details>
      ))}
    </section>
  );
}
