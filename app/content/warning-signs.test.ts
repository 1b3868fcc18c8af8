import { WARNING_SIGNS } from './warning-signs';

test('the signs after a pregnancy do not assume a birth', () => {
  expect(JSON.stringify(WARNING_SIGNS.after)).not.toMatch(/baby|birth|deliver|newborn/i);
});

test.each(Object.entries(WARNING_SIGNS))('no "%s" sign has two urgencies', (_, signs) => {
  expect(signs.emergency.filter((sign) => signs.urgent.includes(sign))).toEqual([]);
});
