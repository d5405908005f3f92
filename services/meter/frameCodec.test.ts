import fc from 'fast-check';

import { decodeFrame, encodeFrames, FrameAssembler } from './frameCodec';

const messageArbitrary = fc.string({
  unit: fc.oneof(
    fc.constantFrom('泳', '🏊‍♀️', '"', '\\', '\n', '\u0000', '\ud83c'),
    fc.string({ unit: 'binary', minLength: 1, maxLength: 1 }),
  ),
  maxLength: 400,
  size: 'max',
});

function assembleMessage(frames) {
  const assembler = new FrameAssembler();
  frames.forEach((frame) => assembler.addFrame(decodeFrame(frame)));
  return assembler.getMessage();
}

describe('encodeFrames', () => {
  it('wraps a short message in one frame', () => {
    expect(encodeFrames('{"cmd":"info"}')).toEqual([
      String.raw`{"seq":0,"total":1,"data":"{\"cmd\":\"info\"}"}`,
    ]);
  });

  it.each([180, 77])('keeps every frame of any message within %i UTF-8 bytes', (maxFrameBytes) => {
    const property = fc.property(messageArbitrary, (message) => {
      const frameSizes = encodeFrames(message, maxFrameBytes).map((frame) =>
        Buffer.byteLength(frame),
      );

      expect(Math.max(...frameSizes)).toBeLessThanOrEqual(maxFrameBytes);
    });

    fc.assert(property, { seed: 1 });
  });

  it('round-trips any message through UTF-8 frames', () => {
    const property = fc.property(messageArbitrary, (message) => {
      const receivedFrames = encodeFrames(message).map((frame) => Buffer.from(frame).toString());

      expect(assembleMessage(receivedFrames)).toBe(message);
    });

    fc.assert(property, { seed: 1 });
  });

  it('never splits a surrogate pair', () => {
    const frames = encodeFrames(`${'a'.repeat(143)}🏊`);

    expect(frames[1]).toBe('{"seq":1,"total":2,"data":"🏊"}');
  });

  it('refuses a message that needs more than 4,096 frames', () => {
    expect(() => encodeFrames('a'.repeat(4097), 36)).toThrow('must fit in 4096 frames, got 4097');
  });
});

describe('decodeFrame', () => {
  it.each([
    ['truncated JSON', '{"seq":0,"total":1,"da'],
    ['a missing field', '{"seq":0,"total":1}'],
    ['a negative seq', '{"seq":-1,"total":1,"data":""}'],
    ['a seq equal to total', '{"seq":1,"total":1,"data":""}'],
    ['more than 180 bytes', `{"seq":0,"total":1,"data":"${'泳'.repeat(51)}"}`],
  ])('returns null for %s', (_, text) => {
    expect(decodeFrame(text)).toBeNull();
  });
});

describe('FrameAssembler', () => {
  const FIRST_FRAME = '{"seq":0,"total":2,"data":"ab"}';
  const SECOND_FRAME = '{"seq":1,"total":2,"data":"cd"}';

  it('orders frames by seq', () => {
    expect(assembleMessage([SECOND_FRAME, FIRST_FRAME])).toBe('abcd');
  });

  it('does not count a repeated frame twice', () => {
    expect(assembleMessage([FIRST_FRAME, FIRST_FRAME])).toBeNull();
  });

  it.each([
    ['another total', '{"seq":1,"total":3,"data":"cd"}'],
    ['other data for a known seq', '{"seq":0,"total":2,"data":"xy"}'],
  ])('refuses a frame with %s', (_, frame) => {
    expect(() => assembleMessage([FIRST_FRAME, frame])).toThrow('belongs to another message');
  });
});
