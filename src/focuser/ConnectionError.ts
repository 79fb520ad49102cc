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
