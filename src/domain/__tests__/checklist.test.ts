import * as v from 'valibot';

import { checklistSchema, parseBatteryCapacity, setAnswer, setBatteryCapacity } from '../checklist';

it.each([
  ['87', 87],
  ['87%', 87],
  [' 87 % ', 87],
  ['\u3000８７％', 87],
  ['٨٧٪', 87],
  ['۸۷', 87],
  ['1', 1],
  ['100', 100],
  ['  ', undefined],
])('parses the battery capacity %j as %s', (text, percent) => {
  expect(parseBatteryCapacity(text)).toEqual({ isValid: true, percent });
});

it.each(['0', '101', '-87', '87.5', '87,5', '8 7', '%', '87%%', '1e2', '0x57', 'good'])(
  'rejects the battery capacity %j',
  (text) => {
    expect(parseBatteryCapacity(text)).toEqual({ isValid: false });
  },
);

it('keeps the capacity when the last answer is cleared', () => {
  const answered = setAnswer(undefined, 'imei', { source: 'tester', status: 'fine' });

  expect(setAnswer(setBatteryCapacity(answered, 87), 'imei', null)).toEqual({
    answers: {},
    batteryCapacityPercent: 87,
  });
});

it('is untouched again when the capacity was its only entry and is cleared', () => {
  expect(setBatteryCapacity(setBatteryCapacity(undefined, 87), undefined)).toBeUndefined();
});

it('rejects a stored problem that claims to be measured', () => {
  const answers = { charging: { source: 'measured', status: 'problem' } };

  expect(v.is(checklistSchema, { answers })).toBe(false);
});
