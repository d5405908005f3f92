import * as v from 'valibot';

import { MeterError } from './MeterError';
import { createIntegerSchema } from './numberSchemas';

/** UTF-8 bytes after JSON escaping, header included. */
export const MAX_FRAME_BYTES = 180;
export const MAX_FRAME_COUNT = 4096;

const MAX_HEADER_BYTES = JSON.stringify({
  seq: MAX_FRAME_COUNT - 1,
  total: MAX_FRAME_COUNT,
  data: '',
}).length;

const frameSchema = v.pipe(
  v.object({ seq: createIntegerSchema(0), total: createIntegerSchema(1), data: v.string() }),
  v.check(({ seq, total }) => seq < total),
);

export type Frame = v.InferOutput<typeof frameSchema>;

export function countUtf8Bytes(text: string): number {
  return new TextEncoder().encode(text).length;
}

/** Splits `message` into frames of at most `maxFrameBytes`, never inside a code point. */
export function encodeFrames(message: string, maxFrameBytes = MAX_FRAME_BYTES): string[] {
  const chunks = splitMessage(message, maxFrameBytes - MAX_HEADER_BYTES);
  if (chunks.length > MAX_FRAME_COUNT) {
    throw new RangeError(`message must fit in ${MAX_FRAME_COUNT} frames, got ${chunks.length}`);
  }
  return chunks.map((data, seq) => JSON.stringify({ seq, total: chunks.length, data }));
}

function splitMessage(message: string, maxChunkBytes: number): string[] {
  const chunks: string[] = [];
  let chunk = '';
  let chunkBytes = 0;
  for (const codePoint of message) {
    const escapedBytes = countUtf8Bytes(JSON.stringify(codePoint)) - '""'.length;
    if (chunkBytes + escapedBytes > maxChunkBytes) {
      chunks.push(chunk);
      chunk = '';
      chunkBytes = 0;
    }
    chunk += codePoint;
    chunkBytes += escapedBytes;
  }
  return [...chunks, chunk];
}

/** Null for a malformed frame, which the receiver treats as a lost one. */
export function decodeFrame(text: string): Frame | null {
  if (countUtf8Bytes(text) > MAX_FRAME_BYTES) return null;
  try {
    return v.parse(frameSchema, JSON.parse(text));
  } catch {
    return null;
  }
}

/** Collects the frames of one message, in any order and with any repeats. */
export class FrameAssembler {
  private readonly chunksBySeq = new Map<number, string>();
  private total: number | undefined;

  /** Throws a `MeterError` if `frame` announces too many frames or contradicts an earlier one. */
  addFrame({ seq, total, data }: Frame): void {
    if (total > MAX_FRAME_COUNT) {
      throw new MeterError('invalid_reply', `total must be 1..${MAX_FRAME_COUNT}, got ${total}`);
    }
    if (total !== (this.total ?? total) || data !== (this.chunksBySeq.get(seq) ?? data)) {
      throw new MeterError('invalid_reply', `Frame ${seq}/${total} belongs to another message`);
    }
    this.total = total;
    this.chunksBySeq.set(seq, data);
  }

  getReceivedFraction(): number {
    return this.total ? this.chunksBySeq.size / this.total : 0;
  }

  /** Null until every frame has been added. */
  getMessage(): string | null {
    if (this.chunksBySeq.size !== this.total) return null;
    return Array.from({ length: this.total }, (_, seq) => this.chunksBySeq.get(seq)).join('');
  }
}
