import { ConnectionError } from './ConnectionError';
import { FrameDecoder } from './FrameDecoder';
import { encodeQuery } from './protocol';
import type { LinkOptions } from './types';

const QUERY_INTERVAL_MS = 500;
const MIN_DURATION_MS = 6000;

/**
 * Opening the port can reboot the controller, and requests sent during its
 * bootloader are lost, so the status query is repeated until one is answered.
 */
export class Handshake {
  private readonly options: LinkOptions;
  private readonly decoder = new FrameDecoder();
  private hasReceivedInput = false;
  private onReply: (() => void) | null = null;

  constructor(options: LinkOptions) {
    this.options = options;
  }

  async waitForController(): Promise<void> {
    const { timeoutMs, write } = this.options;
    const durationMs = Math.max(2 * timeoutMs, MIN_DURATION_MS);

    for (
      let elapsedMs = 0;
      elapsedMs < durationMs;
      elapsedMs += QUERY_INTERVAL_MS
    ) {
      write(encodeQuery('isReady'), false);
      const waitMs = Math.min(QUERY_INTERVAL_MS, durationMs - elapsedMs);
      if (await this.waitForReply(waitMs)) return;
    }
    this.decoder.flushBuffer().forEach((frame) => this.handleFrame(frame));
    throw new ConnectionError(
      this.hasReceivedInput ? 'unparseableReplies' : 'notResponding',
    );
  }

  receiveChunk(chunk: string): void {
    this.hasReceivedInput = true;
    this.decoder.decodeChunk(chunk).forEach((frame) => this.handleFrame(frame));
  }

  private waitForReply(waitMs: number): Promise<boolean> {
    return new Promise((resolve) => {
      const cancelTimeout = this.options.timers.startTimer(waitMs, () =>
        resolve(false),
      );
      this.onReply = () => {
        cancelTimeout();
        resolve(true);
      };
    });
  }

  private handleFrame(frame: string): void {
    // Boot output has no terminator, so it arrives as a prefix of the reply.
    const isReply = frame.endsWith('EOK#');
    this.options.logTraffic({
      kind: isReply ? 'received' : 'ignored',
      text: frame,
      isPoll: false,
    });
    if (isReply) this.onReply?.();
  }
}
