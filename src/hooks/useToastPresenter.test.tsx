import { render } from '@testing-library/react-native';
import { useLayoutEffect } from 'react';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';

import { createAppContext } from '@/actions/createAppContext';

import { FakeSerialPort } from '../../dev/FakeSerialPort';
import {
  createFakeServices,
  FakePhone,
  MemoryStorage,
} from '../../test/fakeServices';
import { AppReactContext } from './useAppContext';
import { useToastPresenter } from './useToastPresenter';

it('shows a toast that arrives between a render and its effect', async () => {
  const phone = new FakePhone();
  const context = await createAppContext(
    createFakeServices(new FakeSerialPort(), new MemoryStorage(), phone),
  );
  const { showToast } = context.stores.overlays.getState();
  function Presenter() {
    useToastPresenter();
    useLayoutEffect(() => showToast('Second'), []);
    return null;
  }
  showToast('First');

  render(
    <AppReactContext value={context}>
      <SafeAreaInsetsContext value={{ top: 0, bottom: 0, left: 0, right: 0 }}>
        <Presenter />
      </SafeAreaInsetsContext>
    </AppReactContext>,
  );

  expect(phone.lastToastText).toBe('Second');
});
