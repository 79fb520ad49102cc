import { createSerialLogStore } from './serialLog.store';

it('keeps the last 1,000 entries', () => {
  const store = createSerialLogStore();

  for (let number = 1; number <= 1200; number += 1) {
    store.getState().logEvent(String(number));
  }

  const { entries } = store.getState();
  expect([entries.length, entries[0].text, entries.at(-1).text]).toEqual([
    1000,
    '1200',
    '201',
  ]);
});
