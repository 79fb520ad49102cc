import { getMoveTargets } from '../connectionHarness';
import {
  advanceTime,
  getButton,
  getPositionText,
  goToPosition,
  launchConnected,
  pressControl,
  screen,
} from '../launchApp';

async function pressAndArrive(label) {
  await pressControl(label);
  await advanceTime(3000);
}

describe('Previous', () => {
  it('is disabled before the first move', async () => {
    await launchConnected();

    expect(getButton('Previous')).toBeDisabled();
  });

  it('alternates between the last two positions', async () => {
    const { port } = await launchConnected();
    await pressAndArrive('+100');

    await pressAndArrive('Previous');
    await pressAndArrive('Previous');

    expect(getMoveTargets(port)).toEqual([1100, 1000, 1100]);
  });

  it('asks first when the distance exceeds the largest fixed step', async () => {
    await launchConnected();
    await goToPosition(2001);
    await advanceTime(3000);

    await pressControl('Previous');

    expect(screen.getByText('Move to 1,000?')).toBeVisible();
  });
});

describe('History', () => {
  it('starts with the empty state', async () => {
    await launchConnected();

    await pressControl('History');

    expect(screen.getByText('Nothing recorded yet.')).toBeVisible();
  });

  it('charts the position and the temperature', async () => {
    const { port } = await launchConnected({ focuser: { temperatureC: 12 } });
    await pressAndArrive('+100');
    port.focuser.temperatureC = 10;
    await advanceTime(70_000);

    await pressControl('History');

    expect(
      screen.getByLabelText('Position chart from 1,000 to 1,100'),
    ).toBeVisible();
    expect(
      screen.getByLabelText('Temperature chart from 10.0 °C to 12.0 °C'),
    ).toBeVisible();
  });

  it('says when there is no probe', async () => {
    await launchConnected({ focuser: { hasProbe: false } });
    await pressAndArrive('+100');

    await pressControl('History');

    expect(
      screen.getByText('This focuser reports no temperature probe.'),
    ).toBeVisible();
  });

  it('returns to a recent position after a confirmation', async () => {
    await launchConnected();
    await pressAndArrive('+100');
    await pressAndArrive('+1000');
    await pressControl('History');

    await pressControl('1,100');
    await pressAndArrive('Move');
    await pressControl('Back');

    expect(getPositionText()).toBe('1,100');
  });

  it('belongs to one connection', async () => {
    await launchConnected();
    await pressAndArrive('+100');
    await pressAndArrive('Disconnect');

    await pressControl('Try the demo');
    await pressControl('History');

    expect(screen.getByText('Nothing recorded yet.')).toBeVisible();
  });
});

describe('the temperature change since the last move', () => {
  async function launchAndCool(temperatureC) {
    const app = await launchConnected({ focuser: { temperatureC: 8.2 } });
    await pressAndArrive('+100');
    app.port.focuser.temperatureC = temperatureC;
    await advanceTime(5000);
    return app;
  }

  it('is hidden below 1 °C', async () => {
    await launchAndCool(7.25);

    expect(screen.queryByText(/since move/)).toBeNull();
  });

  it('shows from 1 °C, and moves nothing', async () => {
    const { port } = await launchAndCool(7.2);

    expect(screen.getByText('−1.0 °C since move')).toBeVisible();
    expect(getMoveTargets(port)).toEqual([1100]);
  });

  it('restarts with the next move', async () => {
    await launchAndCool(5);

    await pressAndArrive('+10');

    expect(screen.queryByText(/since move/)).toBeNull();
  });
});
