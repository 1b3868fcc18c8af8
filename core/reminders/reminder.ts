import { z } from 'zod';
import type { Instant } from '../time/zone';

/** Validates the payload of a tapped notification, which comes from outside the app. */
export const reminderDataSchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('period_confirm'), confirmationId: z.string() }),
  z.object({ type: z.literal('sync_reminder') }),
]);

export type ReminderData = z.infer<typeof reminderDataSchema>;

export interface Reminder {
  /** Opaque, and equal on the server and the phone, so both deliveries show one notification. */
  id: string;
  sendAt: Instant;
  title: string;
  body: string;
  data: ReminderData;
}
