import { Notification, Provider } from '@parse/node-apn';
import { PUSH_LIFETIME_SECONDS, PUSH_TIMEOUT_MS, type PushSender } from './push-sender';

interface ApnsOptions {
  host: string;
  port: number;
  bundleId: string;
  teamId: string;
  keyId: string;
  /** The contents of the .p8 file. */
  privateKey: string;
  /** Replaces Node's root certificates. */
  rootCertificates?: string[];
  timeoutMs?: number;
}

export function createApnsSender(options: ApnsOptions): PushSender {
  const provider = new Provider({
    address: options.host,
    port: options.port,
    ca: options.rootCertificates,
    token: { key: Buffer.from(options.privateKey), keyId: options.keyId, teamId: options.teamId },
    requestTimeout: options.timeoutMs ?? PUSH_TIMEOUT_MS,
    // The library retries a 429 or 5xx with no delay; sendDueReminders retries with backoff instead.
    connectionRetryLimit: 0,
  });

  return {
    async send({ to, id, title, body, data }) {
      const notification = new Notification({
        topic: options.bundleId,
        pushType: 'alert',
        collapseId: id,
        expiry: Math.floor(Date.now() / 1000) + PUSH_LIFETIME_SECONDS,
        alert: { title, body },
        sound: 'default',
        payload: data,
      });
      const [failure] = (await provider.send(notification, to)).failed;
      if (!failure) return { status: 'sent' };
      // BadDeviceToken is not proof of a dead token: a wrong `host` causes it for every token.
      if (Number(failure.status) === 410) return { status: 'dead_token' };
      const reason = [failure.status ?? 'no response', failure.response?.reason].join(' ').trim();
      return { status: 'failed', reason };
    },
  };
}
