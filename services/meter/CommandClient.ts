import * as v from 'valibot';

import { exchangeMessages, type ProgressListeners } from './exchangeMessages';
import { FrameAssembler } from './frameCodec';
import type { MeterAddress, MeterConnector } from './MeterConnector';
import { isMeterError, MeterError } from './MeterError';
import type { MeterRequest } from './requests';

export const MAX_ATTEMPT_COUNT = 3;

const REFUSAL_KINDS = { FULL: 'full', UNSUPPORTED: 'unsupported' } as const;
const refusalSchema = v.object({ ok: v.literal(false), err: v.picklist(['FULL', 'UNSUPPORTED']) });

interface RequestOptions extends ProgressListeners {
  maxAttemptCount?: number;
}

export function isRetryableError(error: unknown): error is MeterError {
  return isMeterError(error, 'no_reply', 'invalid_reply');
}

/** Sends commands to one meter until `signal` aborts. Await each request before the next. */
export class CommandClient {
  constructor(
    private readonly connector: MeterConnector,
    private readonly address: MeterAddress,
    private readonly signal: AbortSignal,
  ) {}

  get serial(): string {
    return this.address.serial;
  }

  async sendRequest<Result>(
    request: MeterRequest<Result>,
    { maxAttemptCount = MAX_ATTEMPT_COUNT, ...listeners }: RequestOptions = {},
  ): Promise<Result> {
    let assembler = new FrameAssembler();
    for (let attemptCount = 1; ; attemptCount += 1) {
      try {
        return await this.attemptRequest(request, assembler, listeners);
      } catch (error) {
        if (!isRetryableError(error) || attemptCount === maxAttemptCount) throw error;
        // The reply to `get` never changes, so the next attempt only has to fill its gaps.
        const canKeepFrames = request.command.cmd === 'get' && error.kind === 'no_reply';
        if (!canKeepFrames) assembler = new FrameAssembler();
      }
    }
  }

  private async attemptRequest<Result>(
    request: MeterRequest<Result>,
    assembler: FrameAssembler,
    listeners: ProgressListeners,
  ): Promise<Result> {
    const { connector, address, signal } = this;
    const { connection } = await connector.connectToMeter(address, signal);
    try {
      const message = JSON.stringify(request.command);
      const reply = await exchangeMessages(connection, message, {
        ...listeners,
        assembler,
        signal,
      });
      return parseReply(request, reply);
    } catch (error) {
      // Replies carry no request ID. Only a new connection keeps a late one from the next command.
      if (isRetryableError(error) || isMeterError(error, 'cancelled')) await connector.disconnect();
      throw error;
    }
  }
}

function parseReply<Result>({ command, replySchema }: MeterRequest<Result>, text: string): Result {
  let refusal: v.InferOutput<typeof refusalSchema>;
  try {
    const reply: unknown = JSON.parse(text);
    if (!v.is(refusalSchema, reply)) return v.parse(replySchema, reply);
    refusal = reply;
  } catch (cause) {
    throw new MeterError('invalid_reply', `The reply to ${command.cmd} is invalid`, { cause });
  }
  throw new MeterError(REFUSAL_KINDS[refusal.err], `${command.cmd} was refused: ${refusal.err}`);
}
