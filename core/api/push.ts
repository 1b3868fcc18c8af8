import { z } from 'zod';

/** PUT /push-token */
export const pushRegistrationSchema = z.object({
  service: z.enum(['apns', 'fcm']),
  token: z.string().regex(/^[\w:-]{1,1024}$/, 'must be 1 to 1024 letters, digits or _ : -'),
});

export type PushRegistration = z.infer<typeof pushRegistrationSchema>;
