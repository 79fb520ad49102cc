export const BAUD_RATES = [
  1200, 2400, 4800, 9600, 19200, 38400, 57600, 115200,
] as const;
export const DATA_BITS = [5, 6, 7, 8] as const;
export const STOP_BITS = [1, 1.5, 2] as const;
export const PARITIES = ['none', 'odd', 'even', 'mark', 'space'] as const;
export const FLOW_CONTROLS = ['none', 'rtscts', 'dsrdtr', 'xonxoff'] as const;
export const TIMEOUT_RANGE_MS = { min: 100, max: 10_000 };

export type BaudRate = (typeof BAUD_RATES)[number];

export interface SerialSettings {
  baudRate: BaudRate;
  dataBits: (typeof DATA_BITS)[number];
  stopBits: (typeof STOP_BITS)[number];
  parity: (typeof PARITIES)[number];
  flowControl: (typeof FLOW_CONTROLS)[number];
  timeoutMs: number;
}

export const DEFAULT_SERIAL_SETTINGS: SerialSettings = {
  baudRate: 9600,
  dataBits: 8,
  stopBits: 1,
  parity: 'none',
  flowControl: 'none',
  timeoutMs: 2000,
};

/** Most likely first. 1200 is omitted because opening at that rate resets some boards. */
export const BAUD_RATE_SEARCH_ORDER: readonly BaudRate[] = [
  9600, 115200, 57600, 38400, 19200, 4800, 2400,
];
