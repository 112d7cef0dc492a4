import { createTransport } from 'nodemailer';

export interface Mail {
  to: string;
  subject: string;
  text: string;
}

export interface Mailer {
  sendMail(mail: Mail): Promise<unknown>;
}

/** Below the app's request timeout, so that the app can name the cause. */
const SMTP_TIMEOUT_MS = 8000;

export function createSmtpMailer(smtpUrl: string, from: string): Mailer {
  return createTransport(
    {
      url: smtpUrl,
      connectionTimeout: SMTP_TIMEOUT_MS,
      greetingTimeout: SMTP_TIMEOUT_MS,
      socketTimeout: SMTP_TIMEOUT_MS,
    },
    { from },
  );
}
