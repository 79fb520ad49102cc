import { FAKE_ADAPTER, type FakeSerialPort } from './FakeSerialPort';

interface Fault {
  label: string;
  /** A one-off event has no off state. */
  isOneOff?: boolean;
  apply(port: FakeSerialPort, isOn: boolean): void;
}

const SECOND_ADAPTER = {
  deviceId: 1003,
  vendorId: 0x10c4,
  productId: 0xea60,
  manufacturer: 'Silicon Labs',
  productName: 'CP2102 USB to UART',
  chipFamily: 'CP210x',
};

export const FAULTS: Fault[] = [
  {
    label: 'Unplugged',
    apply: (port, isOn) => (isOn ? port.detach() : port.attach()),
  },
  { label: 'Silent', apply: (port, isOn) => (port.isSilent = isOn) },
  { label: 'Garbage', apply: (port, isOn) => (port.isGarbled = isOn) },
  {
    label: 'No USB host',
    apply: (port, isOn) => (port.isUsbHostSupported = !isOn),
  },
  {
    label: 'Second adapter',
    apply: (port, isOn) =>
      (port.devices = isOn ? [FAKE_ADAPTER, SECOND_ADAPTER] : [FAKE_ADAPTER]),
  },
  {
    label: 'Port in use',
    apply: (port, isOn) => (port.openErrorCode = isOn ? 'openFailed' : null),
  },
  {
    label: 'Controller at 115200 baud',
    apply: (port, isOn) => (port.controllerBaudRate = isOn ? 115200 : 9600),
  },
  {
    label: 'Slow replies',
    apply: (port, isOn) => (port.timing.replyLatencyMs = isOn ? 400 : 0),
  },
  {
    label: 'Fragmented replies',
    apply: (port, isOn) => (port.timing.isFragmented = isOn),
  },
  {
    label: 'Conversion stall',
    apply: (port, isOn) => (port.timing.conversionStallMs = isOn ? 750 : 0),
  },
  { label: 'No probe', apply: (port, isOn) => (port.focuser.hasProbe = !isOn) },
  {
    label: 'No motor supply',
    apply: (port, isOn) => (port.focuser.hasMotorSupply = !isOn),
  },
  {
    label: 'Firmware backlash',
    apply: (port, isOn) => (port.focuser.backlashSteps = isOn ? 40 : 0),
  },
  {
    label: 'Temperature compensation',
    apply: (port, isOn) => (port.focuser.hasTemperatureCompensation = isOn),
  },
  {
    label: 'Cold air',
    apply: (port, isOn) => (port.focuser.temperatureC = isOn ? 9.5 : null),
  },
  {
    label: 'Run away on the next move',
    isOneOff: true,
    apply: (port) => (port.focuser.isRunawayForced = true),
  },
  {
    label: 'Lose the step count',
    isOneOff: true,
    apply: (port) => port.focuser.overwritePosition(5000),
  },
];
