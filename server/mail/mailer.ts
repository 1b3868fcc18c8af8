import { createTransport } from 'nodemailer';
import type { Settings } from '../settings';

/** Mail is sent within the request, so this is below the app's 10 s request timeout. */
const SMTP_TIMEOUT_MS = 7_000;

const LOOPBACK_HOSTS = ['localhost', '127.0.0.1', '[::1]'];

export interface Mail {
  subject: string;
  text: string;
}

export interface Mailer {
  sendMail(address: string, mail: Mail): Promise<void>;
}

/** Whether `sendMail` failed because the SMTP server permanently refused the address. */
export function isAddressRefusal(error: unknown): boolean {
  const { command, responseCode = 0 } = error as { command?: string; responseCode?: number };
  return command === 'RCPT TO' && responseCode >= 500;
}

export function createMailer(settings: Pick<Settings, 'SMTP_URL' | 'MAIL_FROM'>): Mailer {
  const transport = createTransport({
    url: settings.SMTP_URL,
    // Without this, nodemailer sends in clear text to a server that does not offer STARTTLS.
    requireTLS: !LOOPBACK_HOSTS.includes(new URL(settings.SMTP_URL).hostname),
    dnsTimeout: SMTP_TIMEOUT_MS,
    connectionTimeout: SMTP_TIMEOUT_MS,
    greetingTimeout: SMTP_TIMEOUT_MS,
    socketTimeout: SMTP_TIMEOUT_MS,
  });
  return {
    async sendMail(address, mail) {
      await transport.sendMail({ ...mail, from: settings.MAIL_FROM, to: { name: '', address } });
    },
  };
}
