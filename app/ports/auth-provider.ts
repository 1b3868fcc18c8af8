export interface Credentials {
  email: string;
  password: string;
}

/** The password is sent with the mailed code, so only the mailbox's owner can set it. */
export interface CodeRedemption extends Credentials {
  code: string;
}

export interface PasswordChange {
  currentPassword: string;
  newPassword: string;
}

export interface Session {
  /** The account's stable, opaque id. */
  subject: string;
  email: string;
  accessToken: string;
  refreshToken: string;
}

/** Every method rejects with a `ServiceError`. */
export interface AuthProvider {
  /** Mails a code. Resolves whether or not the address is already registered. */
  signUp(credentials: Credentials): Promise<void>;
  /** Completes `signUp`. */
  verifyEmail(redemption: CodeRedemption): Promise<Session>;
  signIn(credentials: Credentials): Promise<Session>;
  /** Rotates the refresh token. Repeating a call whose response was lost succeeds. */
  refresh(refreshToken: string): Promise<Session>;
  /** Revokes the session and its push token. */
  signOut(refreshToken: string): Promise<void>;
  /** Mails a code. Resolves whether or not the address is registered. */
  requestPasswordReset(email: string): Promise<void>;
  /** Revokes every existing session. */
  resetPassword(redemption: CodeRedemption): Promise<Session>;
  /** Revokes every other session. */
  changePassword(accessToken: string, change: PasswordChange): Promise<void>;
  /** Takes the refresh token because a deletion requested offline is delivered later. */
  deleteAccount(refreshToken: string): Promise<void>;
}
