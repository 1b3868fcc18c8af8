import { findMailedCode } from '../../dev/inbox/mail';
import { createLocalBackend } from '../../dev/stand-ins/local-backend';
import { createMemoryStorage } from '../../dev/stand-ins/memory-storage';
import { createTestClock } from './test-phone';

/** The on-device stand-ins, shared between phones as a server would be. */
export function createLocalTestBackend() {
  const clock = createTestClock();
  const mails = [];
  return {
    ...createLocalBackend({
      storage: createMemoryStorage(),
      clock,
      isOnline: () => true,
      sendMail: (mail) => mails.push(mail),
    }),
    clock,
    findMailedCode: (email) => findMailedCode(mails, email),
    advanceTime: (durationMs) => clock.update({ now: clock.now() + durationMs }),
    async close() {},
  };
}
