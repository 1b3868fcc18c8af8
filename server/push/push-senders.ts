import { createPrivateKey } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { z } from 'zod';
import { parseEnvironment, type Environment } from '../settings';
import { createApnsSender } from './apns-sender';
import { createFcmSender } from './fcm-sender';
import { serviceAccountSchema } from './google-access-token';
import type { PushSender, PushSenders } from './push-sender';

/** A parser's own error can quote the file, which is a secret, so it is replaced. */
function createKeyFileSchema<Key>(description: string, parseKey: (text: string) => Key) {
  return z.string().transform((path, context) => {
    try {
      return parseKey(readFileSync(path, 'utf8'));
    } catch {
      context.addIssue(`must be the path of ${description}`);
      return z.NEVER;
    }
  });
}

const apnsSettingsSchema = z.object({
  APNS_HOST: z.hostname(),
  APNS_PORT: z.coerce.number().int().default(443),
  APNS_BUNDLE_ID: z.string(),
  APNS_TEAM_ID: z.string(),
  APNS_KEY_ID: z.string(),
  APNS_KEY_FILE: createKeyFileSchema('a .p8 private key', (text) =>
    createPrivateKey(text).export({ type: 'pkcs8', format: 'pem' }).toString(),
  ),
});

const fcmSettingsSchema = z.object({
  FCM_URL: z.url(),
  FCM_SERVICE_ACCOUNT_FILE: createKeyFileSchema('a JSON service account key', (text) =>
    serviceAccountSchema.parse(JSON.parse(text)),
  ),
});

/** A service with none of its variables set is disabled. One with only some set is an error. */
export function createPushSenders(environment: Environment): PushSenders {
  const hasAnyVariable = (schema: z.ZodObject) =>
    Object.keys(schema.shape).some((name) => environment[name]);
  const senders: PushSenders = {};
  if (hasAnyVariable(apnsSettingsSchema)) senders.apns = configureApns(environment);
  if (hasAnyVariable(fcmSettingsSchema)) senders.fcm = configureFcm(environment);
  return senders;
}

function configureApns(environment: Environment): PushSender {
  const settings = parseEnvironment(apnsSettingsSchema, environment);
  return createApnsSender({
    host: settings.APNS_HOST,
    port: settings.APNS_PORT,
    bundleId: settings.APNS_BUNDLE_ID,
    teamId: settings.APNS_TEAM_ID,
    keyId: settings.APNS_KEY_ID,
    privateKey: settings.APNS_KEY_FILE,
  });
}

function configureFcm(environment: Environment): PushSender {
  const settings = parseEnvironment(fcmSettingsSchema, environment);
  return createFcmSender({
    url: settings.FCM_URL,
    serviceAccount: settings.FCM_SERVICE_ACCOUNT_FILE,
  });
}
