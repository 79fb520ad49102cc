import { getEffectiveMax, validateStep, validateTarget } from './limits';

const LIMITS = { safetyMax: 30_000, deviceMax: 50_000 };

it.each([
  [30_000, 50_000, 30_000],
  [60_000, 50_000, 50_000],
  [60_000, null, 60_000],
  [null, 50_000, null],
])(
  'derives the effective maximum from safetyMax=%p and deviceMax=%p',
  (safetyMax, deviceMax, expectedMax) => {
    expect(getEffectiveMax({ safetyMax, deviceMax })).toBe(expectedMax);
  },
);

it.each([0, 30_000])('accepts the boundary target %d', (target) => {
  expect(validateTarget(target, LIMITS)).toBeNull();
});

it.each([
  [-1, LIMITS, { code: 'belowZero' }],
  [NaN, LIMITS, { code: 'notInteger' }],
  [30_001, LIMITS, { code: 'aboveSafetyMax', limit: 30_000 }],
  [
    10_001,
    { ...LIMITS, deviceMax: 10_000 },
    { code: 'aboveDeviceMax', limit: 10_000 },
  ],
  [100, { ...LIMITS, safetyMax: null }, { code: 'safetyMaxUnset' }],
])(
  'names the limit that rejects the target %d',
  (target, limits, expectedRejection) => {
    expect(validateTarget(target, limits)).toMatchObject(expectedRejection);
  },
);

it('reports a step that fails because the position is above the limit', () => {
  expect(validateStep(35_000, -10, LIMITS)).toEqual({
    code: 'positionAboveLimit',
    position: 35_000,
    limit: 30_000,
  });
});

it('accepts a step from above the limit that ends in range', () => {
  expect(validateStep(30_050, -100, LIMITS)).toBeNull();
});
