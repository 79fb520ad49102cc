import { act, render } from '@testing-library/react-native';
import { Profiler } from 'react';

import { createAppContext } from '@/actions/createAppContext';
import { StepButtons } from '@/components/control/StepButtons';
import { AppProviders } from '@/components/shell/AppProviders';
import { ControlScreen } from '@/screens/ControlScreen';

import { FakeFocuser } from '../../dev/FakeFocuser';
import { FAKE_ADAPTER, FakeSerialPort } from '../../dev/FakeSerialPort';
import { createFakeServices, MemoryStorage } from '../fakeServices';
import { advanceTime } from '../launchApp';

async function renderConnected(element) {
  const port = new FakeSerialPort(
    Object.assign(new FakeFocuser(), { temperatureC: 12 }),
  );
  const context = await createAppContext(
    createFakeServices(
      port,
      new MemoryStorage({ appSettings: { safetyMax: 30_000 } }),
    ),
  );
  const onRender = jest.fn();
  void context.actions.connection.connectDevice(FAKE_ADAPTER);
  render(
    <AppProviders context={context}>
      <Profiler id="subject" onRender={onRender}>
        {element}
      </Profiler>
    </AppProviders>,
  );
  await advanceTime(1000);
  onRender.mockClear();
  port.writeLog.length = 0;
  return { ...context, port, onRender };
}

it('renders nothing on Control for an unchanged poll', async () => {
  const { port, onRender } = await renderConnected(<ControlScreen />);

  await advanceTime(10_000);

  expect(port.writeLog).toContain(':00#');
  expect(onRender).not.toHaveBeenCalled();
});

it('does not render the step buttons for a position update', async () => {
  const { actions, stores, onRender } = await renderConnected(
    <StepButtons rowClassName="" />,
  );

  act(() => actions.movement.moveBy(1000));
  await advanceTime(3000);

  expect(stores.status.getState().position).toBe(26_000);
  expect(onRender).not.toHaveBeenCalled();
});
