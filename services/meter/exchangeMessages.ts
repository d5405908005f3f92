import { decodeFrame, encodeFrames, type FrameAssembler } from './frameCodec';
import { createCancellationError, MeterError, throwIfAborted } from './MeterError';
import type { MeterConnection } from './MeterLink';

export const SILENCE_TIMEOUT_MS = 10_000;

export interface ProgressListeners {
  onSendProgress?: (fraction: number) => void;
  onReceiveProgress?: (fraction: number) => void;
}

interface ExchangeOptions extends ProgressListeners {
  /** May already hold frames of the same reply, from an earlier attempt. */
  assembler: FrameAssembler;
  signal: AbortSignal;
}

/** One attempt at a command: writes `message` and resolves to the complete reply. */
export async function exchangeMessages(
  connection: MeterConnection,
  message: string,
  options: ExchangeOptions,
): Promise<string> {
  throwIfAborted(options.signal);
  return new Promise((resolve, reject) => {
    new Exchange(connection, options, { resolve, reject }).start(message);
  });
}

class Exchange {
  private readonly receivedSeqs = new Set<number>();
  private subscriptions: (() => void)[] = [];
  private silenceTimer: ReturnType<typeof setTimeout> | undefined;
  private isFinished = false;

  constructor(
    private readonly connection: MeterConnection,
    private readonly options: ExchangeOptions,
    private readonly result: { resolve: (reply: string) => void; reject: (error: unknown) => void },
  ) {}

  start(message: string): void {
    const { connection, options } = this;
    const handleAbort = (): void => this.fail(createCancellationError());
    options.signal.addEventListener('abort', handleAbort);
    this.subscriptions = [
      () => options.signal.removeEventListener('abort', handleAbort),
      connection.subscribeToFrames((text) => this.receiveFrame(text)),
      connection.subscribeToDrop(() =>
        this.fail(new MeterError('link_dropped', 'The link dropped during an exchange')),
      ),
    ];
    this.restartSilenceTimer();
    this.writeMessage(message).catch((error: unknown) => this.fail(error));
  }

  private async writeMessage(message: string): Promise<void> {
    const frames = encodeFrames(message, this.connection.maxFrameBytes);
    for (const [index, frame] of frames.entries()) {
      await this.connection.writeFrame(frame);
      if (this.isFinished) return;

      this.restartSilenceTimer();
      this.options.onSendProgress?.((index + 1) / frames.length);
    }
  }

  private receiveFrame(text: string): void {
    const frame = decodeFrame(text);
    // A repeated frame must not restart the timer, or a meter stuck in a loop would never time out.
    if (!frame || this.receivedSeqs.has(frame.seq)) return;

    this.receivedSeqs.add(frame.seq);
    this.restartSilenceTimer();
    const { assembler, onReceiveProgress } = this.options;
    try {
      assembler.addFrame(frame);
    } catch (error) {
      this.fail(error);
      return;
    }
    onReceiveProgress?.(assembler.getReceivedFraction());

    const reply = assembler.getMessage();
    if (reply === null) return;
    this.releaseResources();
    this.result.resolve(reply);
  }

  private restartSilenceTimer(): void {
    clearTimeout(this.silenceTimer);
    this.silenceTimer = setTimeout(
      () => this.fail(new MeterError('no_reply', `No new frame within ${SILENCE_TIMEOUT_MS} ms`)),
      SILENCE_TIMEOUT_MS,
    );
  }

  private fail(error: unknown): void {
    this.releaseResources();
    this.result.reject(error);
  }

  private releaseResources(): void {
    this.isFinished = true;
    clearTimeout(this.silenceTimer);
    this.subscriptions.forEach((unsubscribe) => unsubscribe());
  }
}
