import {
  createHistoryStore,
  MAX_SAMPLE_COUNT,
  MAX_STOP_COUNT,
} from './history.store';

it('stays bounded and keeps the start of a 12-hour night with a move every 5 s', () => {
  const store = createHistoryStore();

  for (let timeMs = 0; timeMs < 12 * 3_600_000; timeMs += 5000) {
    store
      .getState()
      .recordStop({ timeMs, position: timeMs, temperatureC: null });
  }

  const { samples, stops } = store.getState();
  expect(samples.length).toBeLessThanOrEqual(MAX_SAMPLE_COUNT);
  expect(samples[0].timeMs).toBe(0);
  expect(stops).toHaveLength(MAX_STOP_COUNT);
});

it('lists a position once, at its latest stop', () => {
  const store = createHistoryStore();

  [100, 200, 100].forEach((position, timeMs) =>
    store.getState().recordStop({ timeMs, position, temperatureC: null }),
  );

  expect(store.getState().stops).toMatchObject([
    { position: 100, timeMs: 2 },
    { position: 200 },
  ]);
});
