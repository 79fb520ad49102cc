import { FrameDecoder, MAX_FRAME_LENGTH } from './FrameDecoder';

const STREAM = 'I1#P5106#';

it.each([...STREAM].map((_, index) => index))(
  'decodes a stream split at index %d',
  (index) => {
    const decoder = new FrameDecoder();

    const frames = [STREAM.slice(0, index), STREAM.slice(index)].flatMap(
      (chunk) => decoder.decodeChunk(chunk),
    );

    expect(frames).toEqual(['I1#', 'P5106#']);
  },
);

it('bounds the buffer when no terminator arrives', () => {
  const decoder = new FrameDecoder();

  decoder.decodeChunk('x'.repeat(100_001));

  expect(decoder.flushBuffer()[0].length).toBeLessThan(MAX_FRAME_LENGTH);
});
