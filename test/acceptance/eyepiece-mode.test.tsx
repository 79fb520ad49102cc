import { countWrites, getMoveTargets } from '../connectionHarness';
import {
  advanceTime,
  dispatchEvent,
  getButton,
  getPositionText,
  launchConnected,
  pressControl,
  setAppState,
} from '../launchApp';

async function launchEyepiece(options) {
  const app = await launchConnected(options);
  await pressControl('Eyepiece');
  return app;
}

async function startHold(label, durationMs) {
  await dispatchEvent(getButton(label), 'longPress');
  await advanceTime(durationMs);
}

/** Presses volume up, repeats it as Android does for `durationMs`, and does not release it. */
async function holdVolumeUp(phone, durationMs) {
  setTimeout(() => phone.volumeKeyListener({ direction: 1, action: 'press' }));
  for (let timeMs = 400; timeMs <= durationMs; timeMs += 50) {
    setTimeout(
      () => phone.volumeKeyListener({ direction: 1, action: 'repeat' }),
      timeMs,
    );
  }
  await advanceTime(durationMs);
}

describe('the pads', () => {
  it('move one step of the chosen size for a tap', async () => {
    await launchEyepiece({ settings: { customStep: 37 } });
    await pressControl('37', 'radio');

    await pressControl('−37');
    await advanceTime(1000);

    expect(getPositionText()).toBe('963');
  });

  it('write no move after a 10 s hold is released, and the motor stops within one poll', async () => {
    const { port, motor } = await launchEyepiece();
    await pressControl('1000', 'radio');
    await startHold('+1000', 10_000);
    const targets = getMoveTargets(port);

    await dispatchEvent(getButton('+1000'), 'pressOut');
    await advanceTime(50);
    const haltPosition = motor.position;
    await advanceTime(5000);

    expect(targets).toEqual([2000, 3000, 4000, 5000, 6000]);
    expect(getMoveTargets(port)).toEqual(targets);
    expect(motor.position).toBe(haltPosition);
  });

  it.each([
    ['leaving the screen', () => pressControl('Close Eyepiece mode')],
    ['going to the background', () => setAppState('background')],
    ['STOP', () => pressControl('STOP')],
  ])('end a hold and halt the motor on %s', async (_name, interrupt) => {
    const { port } = await launchEyepiece();
    await pressControl('1000', 'radio');
    await startHold('+1000', 500);

    await interrupt();
    await advanceTime(5000);

    expect(countWrites(port, ':27#')).toBe(1);
    expect(getMoveTargets(port)).toEqual([2000]);
  });

  it('end a hold at the last step within the limit', async () => {
    await launchEyepiece({ settings: { safetyMax: 1035 } });

    await startHold('+10', 3000);

    expect(getPositionText()).toBe('1,030');
  });
});

describe('the volume keys', () => {
  it('are captured only while Eyepiece mode is open', async () => {
    const { phone } = await launchEyepiece();
    expect(phone.volumeKeyListener).not.toBeNull();

    await pressControl('Close Eyepiece mode');

    expect(phone.volumeKeyListener).toBeNull();
  });

  it('move one whole step for a short press', async () => {
    const { phone } = await launchEyepiece();
    await pressControl('100', 'radio');

    setTimeout(() =>
      phone.volumeKeyListener({ direction: -1, action: 'press' }),
    );
    setTimeout(
      () => phone.volumeKeyListener({ direction: -1, action: 'release' }),
      80,
    );
    await advanceTime(1000);

    expect(getPositionText()).toBe('900');
  });

  it('repeat while held', async () => {
    const { phone, port } = await launchEyepiece();

    await holdVolumeUp(phone, 1000);

    expect(getMoveTargets(port).slice(0, 4)).toEqual([1010, 1020, 1030, 1040]);
  });

  it('end a hold whose release is lost', async () => {
    const { phone, motor } = await launchEyepiece();
    await holdVolumeUp(phone, 1000);

    await advanceTime(400);
    const haltPosition = motor.position;
    await advanceTime(5000);

    expect(motor.position).toBe(haltPosition);
  });

  it('do not resume a hold after STOP while the key is still down', async () => {
    const { phone, port } = await launchEyepiece();
    await holdVolumeUp(phone, 1000);
    await pressControl('STOP');
    const targets = getMoveTargets(port);

    setTimeout(
      () => phone.volumeKeyListener({ direction: 1, action: 'repeat' }),
      400,
    );
    await advanceTime(2000);

    expect(getMoveTargets(port)).toEqual(targets);
  });
});

describe('haptics', () => {
  it.each([
    ['a short step', '+10', ['step']],
    ['a long move', '+1000', ['step', 'arrival']],
    ['a rejection', '−1000', ['rejection']],
  ])('mark %s', async (_name, label, expectedHaptics) => {
    const { phone } = await launchConnected({ position: 500 });

    await pressControl(label);
    await advanceTime(3000);

    expect(phone.haptics).toEqual(expectedHaptics);
  });

  it('mark a lost connection', async () => {
    const { phone, port } = await launchConnected();

    setTimeout(() => port.detach());
    await advanceTime();

    expect(phone.haptics).toEqual(['connectionLost']);
  });

  it('can be turned off', async () => {
    const { phone } = await launchConnected({
      settings: { hapticsEnabled: false },
    });

    await pressControl('+10');

    expect(phone.haptics).toEqual([]);
  });
});
