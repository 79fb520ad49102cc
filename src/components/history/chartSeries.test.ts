import { getValueAxis, resampleSeries } from './chartSeries';

it('spaces samples by time, not by count', () => {
  const samples = [
    { timeMs: 0, position: 1 },
    { timeMs: 900, position: 2 },
    { timeMs: 1000, position: 2 },
  ];

  const values = resampleSeries(samples, 'position');

  expect(values.indexOf(2) / values.length).toBeCloseTo(0.9);
});

it.each([
  [[24_860, 24_980], { min: 24_800, interval: 100 }],
  [[-3.25, 0.5], { min: -4, interval: 5 }],
  [[5000], { min: 4999, interval: 1 }],
])('fits %j on a round axis', (values, expectedAxis) => {
  expect(getValueAxis(values)).toEqual(expectedAxis);
});
