import type { ThunkAction, UnknownAction } from '@reduxjs/toolkit';
import type { Mutex } from 'async-mutex';
import type { Ports } from '../ports/ports';
import type { KeyValueStore } from '../ports/storage';
import type { SessionStore } from './persistence/session-store';
import type { RootState } from './root-reducer';

/**
 * The signed-in account's handles and secrets, which stay out of the Redux state. Each sign-in
 * creates a new object, so an async task detects a sign-out by comparing identities.
 */
export interface OpenAccount {
  readonly subject: string;
  readonly store: KeyValueStore;
  /** A promise, so that concurrent requests share one refresh. */
  accessToken: Promise<string> | null;
  readonly syncMutex: Mutex;
}

export interface ThunkContext {
  readonly ports: Ports;
  readonly sessionStore: SessionStore;
  account: OpenAccount | null;
}

export type AppThunk<Result = void> = ThunkAction<Result, RootState, ThunkContext, UnknownAction>;

/** Stops an async task from writing one account's response into another account's state. */
export function assertAccountOpen(context: ThunkContext, account: OpenAccount): void {
  if (context.account !== account) throw new Error('account was closed while a task was running');
}
