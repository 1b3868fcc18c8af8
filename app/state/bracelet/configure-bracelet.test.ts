import { createAccount, createReadyPhone, HOUR_MS } from '../../../test/support/connected-phone';
import { createLocalTestBackend } from '../../../test/support/local-test-backend';
import { createTestClock, TEST_NOW } from '../../../test/support/test-phone';
import { configureBracelet } from './configure-bracelet';

test.each([-48, 48])(
  'a phone clock that is %d h wrong does not reach the bracelet',
  async (hours) => {
    const backend = createLocalTestBackend();
    const clock = createTestClock(TEST_NOW + hours * HOUR_MS);
    const phone = await createReadyPhone(backend, await createAccount(backend), { clock });
    const configure = jest.fn();
    await phone.dispatch(configureBracelet({ configure }));
    expect(configure).toHaveBeenCalledWith(expect.objectContaining({ now: TEST_NOW }));
  },
);
