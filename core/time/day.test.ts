import { listDays, toDay, toIsoDate } from './day';

test('counts days from 1970-01-01', () => {
  expect(toDay('1970-01-02')).toBe(1);
});

test('lists a range across a leap day with both ends', () => {
  const days = listDays({ first: toDay('2028-02-28'), last: toDay('2028-03-01') });
  expect(days.map(toIsoDate)).toEqual(['2028-02-28', '2028-02-29', '2028-03-01']);
});

test('lists nothing for a reversed range', () => {
  expect(listDays({ first: 5, last: 2 })).toEqual([]);
});
