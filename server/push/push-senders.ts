import { readFileSync } from 'node:fs';
import { z } from 'zod';
import { parseEnvironment, type Environment } from '../settings';
import { createApnsSender } from './apns-sender';
import { createFcmSender } from './fcm-sender';
import { serviceAccountSchema } from './google-access-token';
import type { PushSender, PushSenders } from './push-sender';

const apnsSettingsSchema = z.object({
  APNS_HOST: z.hostname(),
  APNS_PORT: z.coerce.number().int().default(443),
  APNS_BUNDLE_ID: z.string(),
  APNS_TEAM_ID: z.string(),
  APNS_KEY_ID: z.string(),
  APNS_KEY_FILE: z.string(),
});

const fcmSettingsSchema = z.object({
  FCM_URL: z.url(),
  FCM_SERVICE_ACCOUNT_FILE: z
    .string()
    .transform((path): unknown => JSON.parse(readFileSync(path, 'utf8')))
    .pipe(serviceAccountSchema),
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
    privateKey: readFileSync(settings.APNS_KEY_FILE, 'utf8'),
  });
}

function configureFcm(environment: Environment): PushSender {
  const settings = parseEnvironment(fcmSettingsSchema, environment);
  return createFcmSender({
    url: settings.FCM_URL,
    serviceAccount: settings.FCM_SERVICE_ACCOUNT_FILE,
  });
}
