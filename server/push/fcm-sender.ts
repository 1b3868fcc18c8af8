import { z } from 'zod';
import { createAccessTokenCache, type ServiceAccount } from './google-access-token';
import {
  PUSH_LIFETIME_SECONDS,
  PUSH_TIMEOUT_MS,
  type PushMessage,
  type PushResult,
  type PushSender,
} from './push-sender';

interface FcmOptions {
  /** The origin of the FCM HTTP v1 API. */
  url: string;
  serviceAccount: ServiceAccount;
  timeoutMs?: number;
}

const errorResponseSchema = z.object({
  error: z.object({ details: z.array(z.object({ errorCode: z.string().optional() })) }),
});

export function createFcmSender(options: FcmOptions): PushSender {
  const { url, serviceAccount, timeoutMs = PUSH_TIMEOUT_MS } = options;
  const sendUrl = new URL(`/v1/projects/${serviceAccount.project_id}/messages:send`, url);
  const accessTokens = createAccessTokenCache(serviceAccount, timeoutMs);

  return {
    async send(message) {
      const response = await fetch(sendUrl, {
        method: 'POST',
        headers: {
          Authorization: `Bearer ${await accessTokens.getToken()}`,
          'Content-Type': 'application/json',
        },
        body: JSON.stringify({ message: toFcmMessage(message) }),
        signal: AbortSignal.timeout(timeoutMs),
      });
      if (response.status === 401) accessTokens.invalidateToken();
      return toPushResult(response);
    },
  };
}

function toFcmMessage({ to, id, title, body, data }: PushMessage) {
  return {
    token: to,
    notification: { title, body },
    data,
    android: { priority: 'HIGH', ttl: `${PUSH_LIFETIME_SECONDS}s`, notification: { tag: id } },
  };
}

async function toPushResult(response: Response): Promise<PushResult> {
  // A gateway error has an HTML body.
  const body: unknown = await response.json().catch(() => null);
  if (response.ok) return { status: 'sent' };

  const details = errorResponseSchema.safeParse(body).data?.error.details ?? [];
  const errorCode = details.find((detail) => detail.errorCode)?.errorCode;
  // A bare 404 or INVALID_ARGUMENT can be a fault in the settings, so neither drops the token.
  if (errorCode === 'UNREGISTERED') return { status: 'dead_token' };
  return {
    status: 'failed',
    reason: [response.status, errorCode].join(' ').trim(),
    retryAfterMs: parseRetryAfterMs(response.headers.get('Retry-After')),
  };
}

/** `header` is a number of seconds or an HTTP date. */
function parseRetryAfterMs(header: string | null): number | undefined {
  if (header === null) return undefined;
  const delayMs = /^\d+$/.test(header) ? Number(header) * 1000 : Date.parse(header) - Date.now();
  return delayMs > 0 ? delayMs : undefined;
}
