import type { DeviceInfo } from '@/focuser/SerialPort';
import type { SerialSettings } from '@/focuser/serialSettings';

export const MISSING_VALUE = '—';

// English and Korean group digits alike.
const integerFormat = new Intl.NumberFormat('en-US');

function getSign(value: number): string {
  return value < 0 ? '−' : '+';
}

function padNumber(value: number, length = 2): string {
  return String(value).padStart(length, '0');
}

export function formatSteps(value: number | null): string {
  return value === null
    ? MISSING_VALUE
    : integerFormat.format(value).replace('-', '−');
}

/** "+1,250" */
export function formatDistance(distance: number): string {
  return getSign(distance) + formatSteps(Math.abs(distance));
}

/** "+1000": ungrouped, to fit a button. */
export function formatStep(step: number): string {
  return getSign(step) + String(Math.abs(step));
}

export function formatTemperature(temperatureC: number | null): string {
  if (temperatureC === null) return MISSING_VALUE;
  // Rounding first keeps -0.04 from showing as "−0.0".
  return `${(Math.round(temperatureC * 10) / 10).toFixed(1).replace('-', '−')} °C`;
}

export function formatTemperatureChange(changeC: number): string {
  return getSign(changeC) + formatTemperature(Math.abs(changeC));
}

/** "1A86:7523" */
export function formatUsbId({ vendorId, productId }: DeviceInfo): string {
  return [vendorId, productId]
    .map((id) => id.toString(16).toUpperCase().padStart(4, '0'))
    .join(':');
}

/** "9600 8N1" */
export function formatLineSettings({
  baudRate,
  dataBits,
  parity,
  stopBits,
}: SerialSettings): string {
  return `${baudRate} ${dataBits}${parity.charAt(0).toUpperCase()}${stopBits}`;
}

/** Joins the parts that are present with " · ". */
export function joinParts(
  ...parts: (string | false | null | undefined)[]
): string {
  return parts.filter(Boolean).join(' · ');
}

/** Local "21:05". */
export function formatTime(timeMs: number): string {
  const date = new Date(timeMs);
  return `${padNumber(date.getHours())}:${padNumber(date.getMinutes())}`;
}

/** Local "21:05:09". */
export function formatTimeWithSeconds(timeMs: number): string {
  return `${formatTime(timeMs)}:${padNumber(new Date(timeMs).getSeconds())}`;
}

/** Local "21:05:09.042". */
export function formatTimeWithMilliseconds(timeMs: number): string {
  return `${formatTimeWithSeconds(timeMs)}.${padNumber(new Date(timeMs).getMilliseconds(), 3)}`;
}

/** Local "2027-01-02-210509". */
export function formatFileTimestamp(timeMs: number): string {
  const date = new Date(timeMs);
  const day = `${date.getFullYear()}-${padNumber(date.getMonth() + 1)}-${padNumber(date.getDate())}`;
  return `${day}-${formatTimeWithSeconds(timeMs).replaceAll(':', '')}`;
}

const NAMED_ESCAPES: Record<string, string> = {
  '\r': '\\r',
  '\n': '\\n',
  '\\': '\\\\',
};

/** Escapes the backslash and everything outside printable ASCII. */
export function escapeControlCharacters(text: string): string {
  return text.replace(
    /[^ -~]|\\/g,
    (character) =>
      NAMED_ESCAPES[character] ??
      `\\x${character.charCodeAt(0).toString(16).padStart(2, '0')}`,
  );
}
