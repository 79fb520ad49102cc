import { getNextWaypoint } from './backlash';

it.each([
  ['increasing', 5000, 1000, 800],
  ['increasing', 500, 100, 0],
  ['increasing', 100, 500, 500],
  ['decreasing', 1000, 5000, 5200],
  ['decreasing', 1000, 9900, 10_000],
  ['decreasing', 5000, 1000, 1000],
])(
  'with an %s approach, a move from %d to %d first goes to %d',
  (approachDirection, position, target, expectedWaypoint) => {
    expect(
      getNextWaypoint(
        position,
        target,
        { stepCount: 200, approachDirection },
        10_000,
      ),
    ).toBe(expectedWaypoint);
  },
);
