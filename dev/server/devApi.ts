/** What the dev server shares with the dev panel and the end-to-end tests. */

export const SSO_CALLBACK_PATH = '/dev-api/sso-callback';

export const FAULT_MODES = [
  'none',
  'delay',
  'offline',
  'unauthorized',
  'conflict',
] as const;
export type FaultMode = (typeof FAULT_MODES)[number];

/** A cookie selects the mode, so each browser has its own. */
export const FAULT_COOKIE_NAME = 'furrowline-fault';

export function parseFaultMode(cookieHeader = ''): FaultMode {
  const cookies = cookieHeader.split('; ');
  return (
    FAULT_MODES.find(mode =>
      cookies.includes(`${FAULT_COOKIE_NAME}=${mode}`),
    ) ?? 'none'
  );
}

/** `GET /dev-api/status` */
export interface DevStatus {
  backendKind: 'postgres' | 'fake';
  latestMails: ReceivedMail[];
}

/** An element of `GET /dev-api/mails?to=<address>`, newest first. */
export interface ReceivedMail {
  id: string;
  to: string;
  subject: string;
  text: string;
}
