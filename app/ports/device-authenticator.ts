/** The system's biometric or passcode prompt. */
export interface DeviceAuthenticator {
  /** False when the phone has no passcode. */
  isAvailable(): Promise<boolean>;
  /** Resolves to false when the prompt is cancelled or fails. */
  authenticate(promptTitle: string): Promise<boolean>;
}
