import { createAccount, createLocalTestBackend } from '../../../test/support/test-backend';
import { createTestClock, MS_PER_HOUR, TEST_NOW } from '../../../test/support/test-clock';
import { createReadyPhone } from '../../../test/support/test-phone';
import { configureBracelet } from './configure-bracelet';

test.each([-48, 48])(
  'a phone clock that is %d h wrong does not reach the bracelet',
  async (hours) => {
    const backend = createLocalTestBackend();
    const clock = createTestClock(TEST_NOW + hours * MS_PER_HOUR);
    const phone = await createReadyPhone(backend, await createAccount(backend), { clock });
    const configure = jest.fn();
    await phone.dispatch(configureBracelet({ configure }));
    expect(configure).toHaveBeenCalledWith(expect.objectContaining({ now: TEST_NOW }));
  },
);
