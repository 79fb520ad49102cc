import { ConnectionError } from './ConnectionError';
import { FrameDecoder } from './FrameDecoder';
import {
  encodeQuery,
  getReplyValue,
  parseReply,
  type QueryName,
  type QueryValues,
  type Reply,
} from './protocol';
import type { LinkOptions } from './types';

const MAX_INVALID_REPLY_COUNT = 3;
const POLL_QUERIES: readonly QueryName[] = [
  'isMoving',
  'position',
  'temperatureC',
];

interface CommandQueueOptions extends LinkOptions {
  onUnparseableReplies(): void;
}

interface PendingQuery {
  isPoll: boolean;
  /** Returns false when `reply` answers another query. */
  acceptReply(reply: Reply): boolean;
  reject(error: ConnectionError): void;
}

/**
 * Writes one query at a time and matches its reply by tag. Commands have no
 * reply, so they are written at once and have no timeout.
 */
export class CommandQueue {
  private readonly options: CommandQueueOptions;
  private readonly decoder = new FrameDecoder();
  private pendingQuery: PendingQuery | null = null;
  private lastQuery: Promise<unknown> = Promise.resolve();
  private invalidReplyCount = 0;
  private isCancelled = false;

  constructor(options: CommandQueueOptions) {
    this.options = options;
  }

  sendCommand(command: string): void {
    if (!this.isCancelled) this.options.write(command, false);
  }

  /** Retries once, then rejects with `notResponding`. */
  async query<Name extends QueryName>(name: Name): Promise<QueryValues[Name]> {
    let value =
      (await this.queryOptional(name)) ?? (await this.queryOptional(name));
    // Two garbled replies are not silence: a third attempt tells the two failures apart.
    if (
      value === null &&
      this.invalidReplyCount === MAX_INVALID_REPLY_COUNT - 1
    ) {
      value = await this.queryOptional(name);
    }
    if (value === null) {
      throw new ConnectionError('notResponding', encodeQuery(name));
    }
    return value;
  }

  /** Resolves with null after one timeout. */
  queryOptional<Name extends QueryName>(
    name: Name,
  ): Promise<QueryValues[Name] | null> {
    const result = this.lastQuery.then(() => this.writeQuery(name));
    this.lastQuery = result.catch(() => undefined);
    return result;
  }

  receiveChunk(chunk: string): void {
    this.decoder.decodeChunk(chunk).forEach((frame) => this.handleFrame(frame));
  }

  /** Rejects the pending query and all later ones with `cancelled`. */
  cancel(): void {
    this.isCancelled = true;
    this.pendingQuery?.reject(new ConnectionError('cancelled'));
    this.pendingQuery = null;
  }

  private writeQuery<Name extends QueryName>(
    name: Name,
  ): Promise<QueryValues[Name] | null> {
    const { timers, timeoutMs, write, logTraffic } = this.options;
    if (this.isCancelled) throw new ConnectionError('cancelled');

    return new Promise((resolve, reject) => {
      const request = encodeQuery(name);
      const isPoll = POLL_QUERIES.includes(name);
      const cancelTimeout = timers.startTimer(timeoutMs, () => {
        logTraffic({
          kind: 'event',
          text: `No reply to ${request} in ${timeoutMs} ms`,
          isPoll: false,
        });
        // A truncated reply left in the buffer would corrupt the reply to the retry.
        this.decoder.flushBuffer().forEach((frame) => this.handleFrame(frame));
        this.pendingQuery = null;
        resolve(null);
      });
      const acceptReply = (reply: Reply): boolean => {
        const value = getReplyValue(name, reply);
        if (value === undefined) return false;
        cancelTimeout();
        resolve(value);
        return true;
      };
      this.pendingQuery = { isPoll, acceptReply, reject };
      write(request, isPoll);
    });
  }

  private handleFrame(frame: string): void {
    const { logTraffic, onUnparseableReplies } = this.options;
    const reply = parseReply(frame);
    this.invalidReplyCount = reply ? 0 : this.invalidReplyCount + 1;

    if (reply && this.pendingQuery?.acceptReply(reply)) {
      logTraffic({
        kind: 'received',
        text: frame,
        isPoll: this.pendingQuery.isPoll,
      });
      this.pendingQuery = null;
      return;
    }
    logTraffic({ kind: 'ignored', text: frame, isPoll: false });
    if (this.invalidReplyCount === MAX_INVALID_REPLY_COUNT) {
      onUnparseableReplies();
    }
  }
}
