import { createAppContext } from '@/actions/createAppContext';

import { FakeSerialPort } from '../../dev/FakeSerialPort';
import { createFakeServices, MemoryStorage } from '../../test/fakeServices';

/** Values as release 1.0.0 stores them. Every later release must open these whole, so never edit them. */
const VERSION_1_DATA = {
  appSettings: {
    safetyMax: 42_000,
    isSafetyMaxFromDemo: true,
    safetyAcknowledged: true,
    fixedSteps: [1, 25, 500],
    customStep: 37,
    backlashSteps: 200,
    approachDirection: 'decreasing',
    theme: 'red',
    nightBrightnessPercent: 2,
    language: 'ko',
    hapticsEnabled: false,
    demoMode: false,
  },
  serialSettings: {
    baudRate: 115_200,
    dataBits: 7,
    stopBits: 1.5,
    parity: 'mark',
    flowControl: 'dsrdtr',
    timeoutMs: 900,
  },
  presets: [
    {
      id: '00000000-0000-4000-8000-000000000001',
      name: '행성 촬영',
      position: 18_950,
      note: '3× Barlow',
      temperatureC: -3.25,
      createdAt: '2027-01-02T21:00:00.000Z',
      updatedAt: '2027-01-03T01:00:00.000Z',
    },
  ],
  lastPositions: { '1A86:7523': 12_400 },
};

it.each([
  ['appSettings', 'settings'],
  ['serialSettings', 'serialSettings'],
  ['presets', 'presets'],
  ['lastPositions', 'lastPositions'],
])('opens version 1 of %s whole', async (key, storeName) => {
  const { stores } = await createAppContext(
    createFakeServices(new FakeSerialPort(), new MemoryStorage(VERSION_1_DATA)),
  );

  expect(stores[storeName].getState()).toMatchObject({
    value: VERSION_1_DATA[key],
    problem: null,
  });
});
