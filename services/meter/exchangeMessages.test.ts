import { exchangeMessages } from './exchangeMessages';
import { FrameAssembler } from './frameCodec';
import { ListenerSet } from './ListenerSet';

function startExchange(writeFrame = jest.fn().mockResolvedValue(undefined)) {
  const frames = new ListenerSet<string>();
  const connection = {
    maxFrameBytes: 180,
    writeFrame,
    subscribeToFrames: frames.subscribe,
    subscribeToDrop: new ListenerSet().subscribe,
  };
  const options = { assembler: new FrameAssembler(), signal: new AbortController().signal };
  const onSettled = jest.fn();
  exchangeMessages(connection, '{}', options).then(onSettled, ({ kind }) => onSettled(kind));
  return {
    onSettled,
    emitFrame: (seq) => frames.emit(JSON.stringify({ seq, total: 2, data: `${seq}` })),
  };
}

beforeEach(() => jest.useFakeTimers());

it('restarts the 10 s timeout at each new frame', async () => {
  const { onSettled, emitFrame } = startExchange();
  setTimeout(() => emitFrame(0), 9000);
  setTimeout(() => emitFrame(1), 18_000);

  await jest.advanceTimersByTimeAsync(18_000);

  expect(onSettled).toHaveBeenCalledWith('01');
});

it('times out while the meter repeats one frame', async () => {
  const { onSettled, emitFrame } = startExchange();
  emitFrame(0);
  setTimeout(() => emitFrame(0), 9000);

  await jest.advanceTimersByTimeAsync(10_000);

  expect(onSettled).toHaveBeenCalledWith('no_reply');
});

it('times out when a write is never acknowledged', async () => {
  const { onSettled } = startExchange(jest.fn(() => new Promise(() => {})));

  await jest.advanceTimersByTimeAsync(10_000);

  expect(onSettled).toHaveBeenCalledWith('no_reply');
});

it('leaves no timer when the reply precedes the acknowledgement of the write', async () => {
  const { emitFrame } = startExchange();

  [0, 1].forEach(emitFrame);
  await jest.advanceTimersByTimeAsync(0);

  expect(jest.getTimerCount()).toBe(0);
});
