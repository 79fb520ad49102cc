/**
 * The myFocuserPro2 requests that the app may send. Other codes move the motor
 * outside the app's limits or overwrite calibration, so none can be encoded here.
 */

const MAX_INT32 = 2 ** 31 - 1;

function parseFlag(text: string): boolean | undefined {
  // Firmware 280 pads flags to two digits.
  return /^0?[01]$/.test(text) ? text.endsWith('1') : undefined;
}

function parseCount(text: string): number | undefined {
  return /^\d{1,10}$/.test(text) ? Number(text) : undefined;
}

/** The firmware prints a negative position as unsigned: -20 is 4294967276. */
function parseInt32(text: string): number | undefined {
  const value = Number(text);
  const isValid =
    /^-?\d{1,10}$/.test(text) && value >= -(2 ** 31) && value < 2 ** 32;
  return isValid ? value | 0 : undefined;
}

function parseDecimal(text: string): number | undefined {
  return /^-?\d+(\.\d+)?$/.test(text) ? Number(text) : undefined;
}

function parseOk(text: string): true | undefined {
  return text === 'OK' ? true : undefined;
}

/** Accepts "324", and the name and version reply "myFP2DRV\r\n324". */
function parseVersion(text: string): string | undefined {
  return /^(?:[ -~]+\r\n)?(\d+)$/.exec(text)?.[1];
}

export interface QueryValues {
  position: number;
  isMoving: boolean;
  isReady: true;
  firmwareVersion: string;
  temperatureC: number;
  deviceMax: number;
  hasTemperatureCompensation: boolean;
  stepMode: number;
  target: number;
  speed: number;
  hasBacklashIn: boolean;
  hasBacklashOut: boolean;
  backlashInSteps: number;
  backlashOutSteps: number;
  hasProbe: boolean;
  hasMotorSupply: boolean;
}

export type QueryName = keyof QueryValues;

interface Query<Value> {
  code: string;
  /** Each character is a tag that the reply may start with. */
  tags: string;
  parseValue(text: string): Value | undefined;
}

const QUERIES: { [Name in QueryName]: Query<QueryValues[Name]> } = {
  position: { code: '00', tags: 'P', parseValue: parseInt32 },
  isMoving: { code: '01', tags: 'I', parseValue: parseFlag },
  isReady: { code: '02', tags: 'E', parseValue: parseOk },
  firmwareVersion: { code: '03', tags: 'F', parseValue: parseVersion },
  temperatureC: { code: '06', tags: 'Z', parseValue: parseDecimal },
  deviceMax: { code: '08', tags: 'M', parseValue: parseCount },
  hasTemperatureCompensation: { code: '24', tags: '1', parseValue: parseFlag },
  stepMode: { code: '29', tags: 'S', parseValue: parseCount },
  target: { code: '39', tags: 'N', parseValue: parseInt32 },
  speed: { code: '43', tags: 'C', parseValue: parseCount },
  hasBacklashIn: { code: '74', tags: '4', parseValue: parseFlag },
  // ESP firmware tags this reply with 4.
  hasBacklashOut: { code: '76', tags: '54', parseValue: parseFlag },
  backlashInSteps: { code: '78', tags: '6', parseValue: parseCount },
  backlashOutSteps: { code: '80', tags: '7', parseValue: parseCount },
  hasProbe: { code: '83', tags: 'c', parseValue: parseFlag },
  hasMotorSupply: { code: '89', tags: '9', parseValue: parseFlag },
};

export const HALT_COMMAND = ':27#';
export const SAVE_COMMAND = ':48#';

/** The array index is the firmware's value. */
export const MOTOR_SPEEDS = ['slow', 'medium', 'fast'] as const;
export type MotorSpeed = (typeof MOTOR_SPEEDS)[number];

export function encodeQuery(name: QueryName): string {
  return `:${QUERIES[name].code}#`;
}

/** The firmware reads the leading integer of any text, so ":05NaN#" would move to 0. */
function assertPosition(parameterName: string, value: number): void {
  if (!Number.isInteger(value) || value < 0 || value > MAX_INT32) {
    throw new RangeError(
      `${parameterName} must be an integer from 0 to ${MAX_INT32}, received ${value}`,
    );
  }
}

export function encodeMoveCommand(target: number): string {
  assertPosition('target', target);
  return `:05${target}#`;
}

export function encodeSetPositionCommand(position: number): string {
  assertPosition('position', position);
  return `:31${position}#`;
}

export function encodeSetSpeedCommand(speed: MotorSpeed): string {
  return `:15${MOTOR_SPEEDS.indexOf(speed)}#`;
}

export interface Reply {
  tag: string;
  valueText: string;
}

/** Returns null when `frame` is not a tag, a value that is valid for that tag, and "#". */
export function parseReply(frame: string): Reply | null {
  const [, tag, valueText] = /^([A-Za-z0-9])([^#]+)#$/.exec(frame) ?? [];
  if (tag === undefined || valueText === undefined) return null;

  const query = Object.values(QUERIES).find(({ tags }) => tags.includes(tag));
  const parseValue = query?.parseValue ?? parseDecimal;
  return parseValue(valueText) === undefined ? null : { tag, valueText };
}

/** Returns undefined when `reply` answers a query other than `name`. */
export function getReplyValue<Name extends QueryName>(
  name: Name,
  reply: Reply,
): QueryValues[Name] | undefined {
  const { tags, parseValue } = QUERIES[name];
  return tags.includes(reply.tag) ? parseValue(reply.valueText) : undefined;
}
