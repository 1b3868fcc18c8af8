import { z } from 'zod';
import type { AuthProvider } from '../../app/ports/auth-provider';
import { sessionResponseSchema } from '../../core/api/auth';
import { sendApiRequest, type HttpOptions } from './api-client';

export function createHttpAuthProvider(options: HttpOptions): AuthProvider {
  const sendCommand = (path: string, body: object, accessToken?: string) =>
    sendApiRequest(options, { method: 'POST', path, body, accessToken }, z.void());
  const requestSession = (path: string, body: object) =>
    sendApiRequest(options, { method: 'POST', path, body }, sessionResponseSchema);

  return {
    signUp: (credentials) => sendCommand('/auth/sign-up', credentials),
    verifyEmail: (redemption) => requestSession('/auth/verify-email', redemption),
    signIn: (credentials) => requestSession('/auth/sign-in', credentials),
    refresh: (refreshToken) => requestSession('/auth/refresh', { refreshToken }),
    signOut: (refreshToken) => sendCommand('/auth/sign-out', { refreshToken }),
    requestPasswordReset: (email) => sendCommand('/auth/request-password-reset', { email }),
    resetPassword: (redemption) => requestSession('/auth/reset-password', redemption),
    changePassword: (accessToken, change) =>
      sendCommand('/auth/change-password', change, accessToken),
    deleteAccount: (refreshToken) => sendCommand('/auth/delete-account', { refreshToken }),
  };
}
