import { ServiceError } from '../../app/ports/service-error';
import { flushPromises } from '../support/test-phone';

const LOSS_PERCENT = 20;
const DUPLICATION_PERCENT = 10;
const SYNC_METHOD_NAMES = ['uploadFacts', 'pullFacts'];

/** Queues each sync request and response until `deliverRandomMessage` picks it. */
export function createUnreliableNetwork(drawIndex) {
  const messages = [];
  let isReliable = false;

  const isDrawn = (percent) => !isReliable && drawIndex(100) < percent;

  function sendRequest(call) {
    return new Promise((resolve, reject) => {
      const drop = () => reject(new ServiceError('unreachable'));
      async function deliver() {
        const response = call();
        await response.catch(() => {});
        messages.push({ deliver: () => resolve(response), drop });
      }
      messages.push({ deliver, drop });
      if (isDrawn(DUPLICATION_PERCENT)) messages.push({ deliver, drop: () => {} });
    });
  }

  async function deliverRandomMessage() {
    if (messages.length === 0) return;
    const [message] = messages.splice(drawIndex(messages.length), 1);
    await (isDrawn(LOSS_PERCENT) ? message.drop() : message.deliver());
    await flushPromises();
  }

  return {
    deliverRandomMessage,

    intercept: (call, methodName) =>
      !isReliable && SYNC_METHOD_NAMES.includes(methodName) ? sendRequest(call) : call(),

    /** Delivers the queued messages, and every later one at once. */
    async stopFaults() {
      isReliable = true;
      while (messages.length > 0) await deliverRandomMessage();
    },
  };
}
