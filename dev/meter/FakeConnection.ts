import { SILENCE_TIMEOUT_MS } from '../../services/meter/exchangeMessages';
import { decodeFrame, FrameAssembler, MAX_FRAME_BYTES } from '../../services/meter/frameCodec';
import { ListenerSet } from '../../services/meter/ListenerSet';
import { MeterError } from '../../services/meter/MeterError';
import type { MeterConnection } from '../../services/meter/MeterLink';
import type { Command } from '../../services/meter/requests';
import { waitForDelay } from '../../services/meter/waitForDelay';

import type { FakeMeter } from './FakeMeter';
import type { FaultCounter, LinkFault } from './linkFaults';

const LATE_FRAME_DELAY_MS = SILENCE_TIMEOUT_MS + 1000;

/** The speed and the faults of the link that carries a connection. */
export interface Transport {
  waitForTransmission: (frame: string) => Promise<void>;
  takeDueFault: (counter: FaultCounter) => LinkFault | undefined;
}

export class FakeConnection implements MeterConnection {
  private readonly frameListeners = new ListenerSet<string>();
  private readonly dropListeners = new ListenerSet();
  private assembler = new FrameAssembler();
  private isOpen = true;
  private readonly unsubscribeFromMeter: () => void;

  readonly maxFrameBytes = MAX_FRAME_BYTES;
  readonly subscribeToFrames = this.frameListeners.subscribe;
  readonly subscribeToDrop = this.dropListeners.subscribe;

  constructor(
    private readonly meter: FakeMeter,
    private readonly transport: Transport,
  ) {
    meter.isConnected = true;
    this.unsubscribeFromMeter = meter.store.subscribe(({ isInRange }) => {
      if (!isInRange) this.dropLink();
    });
  }

  async readSerial(): Promise<string> {
    this.assertOpen();
    return this.meter.serial;
  }

  async writeFrame(text: string): Promise<void> {
    await this.transport.waitForTransmission(text);
    this.assertOpen();
    const frame = decodeFrame(text);
    if (!frame) {
      throw new RangeError(`frame is malformed or over ${MAX_FRAME_BYTES} bytes: ${text}`);
    }

    this.assembler.addFrame(frame);
    const message = this.assembler.getMessage();
    if (message === null) return;
    this.assembler = new FrameAssembler();
    void this.sendReply(JSON.parse(message));
  }

  async disconnect(): Promise<void> {
    if (!this.isOpen) return;
    this.isOpen = false;
    this.meter.isConnected = false;
    this.unsubscribeFromMeter();
  }

  dropLink(): void {
    if (!this.isOpen) return;
    void this.disconnect();
    this.dropListeners.emit();
  }

  private async sendReply(command: Command): Promise<void> {
    if (command.cmd === 'get' && this.transport.takeDueFault('workout')) return this.dropLink();

    const reorderedFrames: string[] = [];
    for (const frame of this.meter.receiveCommand(command)) {
      await this.transport.waitForTransmission(frame);
      if (!this.isOpen) return;

      const faultKind = this.transport.takeDueFault('frame')?.kind;
      if (faultKind === 'drop') return this.dropLink();
      if (faultKind === 'reorder') reorderedFrames.push(frame);
      if (faultKind === 'reorder' || faultKind === 'lose') continue;
      // A late frame reaches this connection's subscribers even after it has been closed.
      if (faultKind === 'delay') await waitForDelay(LATE_FRAME_DELAY_MS);

      this.frameListeners.emit(faultKind === 'corrupt' ? frame.slice(0, frame.length / 2) : frame);
      reorderedFrames.splice(0).forEach(this.frameListeners.emit);
    }
    reorderedFrames.forEach(this.frameListeners.emit);
  }

  private assertOpen(): void {
    if (!this.isOpen) throw new MeterError('link_dropped', 'The connection is closed');
  }
}
