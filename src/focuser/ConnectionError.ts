export type ConnectionErrorCode =
  | 'permissionDenied'
  | 'openFailed'
  | 'unsupportedBaudRate'
  | 'unsupportedDataBits'
  | 'unsupportedStopBits'
  | 'unsupportedParity'
  | 'unsupportedFlowControl'
  | 'tooFewDataBits'
  | 'notResponding'
  | 'unparseableReplies'
  | 'detached'
  | 'cancelled';

export class ConnectionError extends Error {
  readonly code: ConnectionErrorCode;

  constructor(code: ConnectionErrorCode, detail?: string) {
    super(detail === undefined ? code : `${code}: ${detail}`);
    this.name = 'ConnectionError';
    this.code = code;
  }
}

/** True when the port opened but no usable reply came. */
export function isReplyFailure(code: ConnectionErrorCode): boolean {
  return code === 'notResponding' || code === 'unparseableReplies';
}

/** True when a serial setting has to change before a connection can succeed. */
export function isSettingFailure(code: ConnectionErrorCode): boolean {
  return code === 'tooFewDataBits' || code.startsWith('unsupported');
}
