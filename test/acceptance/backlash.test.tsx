import { getMoveTargets } from '../connectionHarness';
import {
  advanceTime,
  editNumber,
  goToPosition,
  launchConnected,
  openTab,
  pressControl,
  screen,
} from '../launchApp';

const settings = { backlashSteps: 200, approachDirection: 'increasing' };

it.each([
  [500, 100, [0, 100]],
  [100, 500, [500]],
])(
  'with an increasing approach, a move from %d to %d sends %j',
  async (position, target, expectedTargets) => {
    const { port } = await launchConnected({ position, settings });

    await goToPosition(target);
    await advanceTime(3000);

    expect(getMoveTargets(port)).toEqual(expectedTargets);
  },
);

it('is set up in Settings, and shortens an overshoot at the effective maximum', async () => {
  const { port } = await launchConnected({ settings: { safetyMax: 1600 } });
  await openTab('Settings');
  await editNumber('Backlash', 200);
  await pressControl('Final approach');
  await pressControl('Decreasing', 'radio');
  await openTab('Control');

  await goToPosition(1500);
  await advanceTime(3000);

  expect(getMoveTargets(port)).toEqual([1600, 1500]);
});

it('applies to a preset', async () => {
  const { port } = await launchConnected({
    settings,
    stored: { presets: [{ name: 'Camera A', position: 700 }] },
  });
  await openTab('Presets');
  await pressControl('Camera A');

  await pressControl('Move');
  await advanceTime(3000);

  expect(getMoveTargets(port)).toEqual([500, 700]);
});

it('never applies to a step button', async () => {
  const { port } = await launchConnected({ settings });

  await pressControl('−100');
  await advanceTime(3000);

  expect(getMoveTargets(port)).toEqual([900]);
});

it('shows Moving with the final target throughout', async () => {
  const { motor } = await launchConnected({ position: 500, settings });
  await goToPosition(100);

  for (let elapsedMs = 0; elapsedMs < 1200; elapsedMs += 20) {
    expect(screen.getByText('Moving → 100')).toBeVisible();
    await advanceTime(20);
  }

  expect(motor.direction).toBe(1);
});

it('is cancelled whole by STOP', async () => {
  const { port } = await launchConnected({ position: 500, settings });
  await goToPosition(100);
  await advanceTime(300);

  await pressControl('STOP');
  await advanceTime(3000);

  expect(getMoveTargets(port)).toEqual([0]);
});

it("is left to the controller's own compensation, and Settings says why", async () => {
  const { port } = await launchConnected({
    position: 500,
    settings,
    focuser: { backlashSteps: 40 },
  });

  await goToPosition(100);
  await advanceTime(3000);
  await openTab('Settings');

  expect(getMoveTargets(port)).toEqual([100]);
  expect(screen.getByText(/so Drawtube adds none/)).toBeVisible();
});
