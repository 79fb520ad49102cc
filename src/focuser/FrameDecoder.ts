export const MAX_FRAME_LENGTH = 64;

/** Splits a character stream into frames that end in "#". */
export class FrameDecoder {
  private buffer = '';

  /** Input that reaches MAX_FRAME_LENGTH without a "#" is returned as a frame, which bounds the buffer. */
  decodeChunk(chunk: string): string[] {
    const frames: string[] = [];
    for (const character of chunk) {
      this.buffer += character;
      if (character === '#' || this.buffer.length >= MAX_FRAME_LENGTH) {
        frames.push(...this.flushBuffer());
      }
    }
    return frames;
  }

  /** Returns the unterminated input, if any, as a frame. */
  flushBuffer(): string[] {
    const frames = this.buffer === '' ? [] : [this.buffer];
    this.buffer = '';
    return frames;
  }
}
