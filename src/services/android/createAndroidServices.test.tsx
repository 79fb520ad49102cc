import { MenuView } from '@react-native-menu/menu';
import { render, screen } from '@testing-library/react-native';
import { getDocumentAsync } from 'expo-document-picker';
import { Directory } from 'expo-file-system';
import { Snackbar } from 'react-native-snackbar';

import { DEFAULT_SERIAL_SETTINGS } from '@/focuser/serialSettings';

import { createAndroidServices } from './createAndroidServices';

const mockNativeModules = {
  UsbSerial: { open: jest.fn() },
  VolumeKeys: {
    setCapturing: jest.fn(),
    addListener: () => ({ remove: () => {} }),
  },
};

jest.mock('expo', () => ({
  ...jest.requireActual('expo'),
  requireNativeModule: (name) => mockNativeModules[name],
}));
jest.mock('@react-native-async-storage/async-storage', () => ({}));
jest.mock('@react-native-menu/menu', () => ({ MenuView: () => null }));
jest.mock('expo-crypto', () => ({}));
jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-file-system', () => ({
  Directory: { pickDirectoryAsync: jest.fn() },
}));
jest.mock('react-native-snackbar', () => ({ Snackbar: { show: jest.fn() } }));

it('passes the line settings in the order that the Kotlin function declares', async () => {
  mockNativeModules.UsbSerial.open.mockResolvedValue();
  const settings = {
    baudRate: 19_200,
    dataBits: 7,
    stopBits: 2,
    parity: 'odd',
    flowControl: 'rtscts',
  };

  await createAndroidServices().serialPort.open(1002, settings);

  expect(mockNativeModules.UsbSerial.open).toHaveBeenLastCalledWith(
    1002,
    19_200,
    7,
    2,
    'odd',
    'rtscts',
  );
});

it.each([
  ['ERR_UNSUPPORTED_STOP_BITS', 'unsupportedStopBits'],
  ['ERR_DEVICE_NOT_FOUND', 'detached'],
  ['ERR_UNEXPECTED', 'openFailed'],
])('maps the native error %s to %s', async (code, expectedCode) => {
  mockNativeModules.UsbSerial.open.mockRejectedValue({ code });

  await expect(
    createAndroidServices().serialPort.open(1002, DEFAULT_SERIAL_SETTINGS),
  ).rejects.toMatchObject({ code: expectedCode });
});

it('gives the volume keys back when the listener is removed', () => {
  const releaseKeys = createAndroidServices().captureVolumeKeys(() => {});

  releaseKeys();

  expect(mockNativeModules.VolumeKeys.setCapturing.mock.calls).toEqual([
    [true],
    [false],
  ]);
});

it('passes the colours and margin to the snackbar', () => {
  const options = {
    text: 'Saved',
    textColor: '#FF0000',
    backgroundColor: '#260000',
    marginBottom: 700,
  };

  createAndroidServices().showToast(options);

  expect(Snackbar.show).toHaveBeenCalledWith(expect.objectContaining(options));
});

it('passes the title colours to the menu', () => {
  const { MenuAnchor } = createAndroidServices();
  const items = [{ id: 'edit', title: 'Edit', titleColor: '#FF0000' }];

  render(<MenuAnchor items={items} onSelect={() => {}} />);

  expect(screen.UNSAFE_getByType(MenuView).props.actions).toEqual(items);
});

it('treats a cancelled file picker as no file', async () => {
  getDocumentAsync.mockResolvedValue({ canceled: true, assets: null });

  expect(await createAndroidServices().files.pickFile()).toBeNull();
});

it('treats a cancelled directory picker as not saved', async () => {
  Directory.pickDirectoryAsync.mockRejectedValue({
    code: 'ERR_PICKER_CANCELLED',
  });

  expect(
    await createAndroidServices().files.saveFile(
      'a.json',
      'application/json',
      '{}',
    ),
  ).toBe(false);
});
