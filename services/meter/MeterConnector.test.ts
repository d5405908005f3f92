import { FakeMeter } from '../../dev/meter/FakeMeter';
import { FakeMeterLink } from '../../dev/meter/FakeMeterLink';

import { MeterConnector } from './MeterConnector';

const { signal } = new AbortController();

function createConnector() {
  const meter = new FakeMeter({ serial: 'LC-004F21' });
  const link = new FakeMeterLink([meter]);
  const statuses = [];
  const connector = new MeterConnector(link, (status) => statuses.push(status));
  return { meter, link, connector, statuses };
}

it('connects once for two requests to the same meter', async () => {
  const { meter, connector, statuses } = createConnector();
  await connector.connectToMeter(meter, signal);

  await connector.connectToMeter(meter, signal);

  expect(statuses).toEqual(['connecting', 'connected']);
});

it.each([undefined, 'stale-id'])('searches when deviceId is %s', async (deviceId) => {
  const { meter, connector, statuses } = createConnector();

  await connector.connectToMeter({ ...meter, deviceId }, signal);

  expect(statuses).toEqual(['connecting', 'searching', 'connected']);
});

it('becomes unreachable when the search finds nothing', async () => {
  const { meter, connector, statuses } = createConnector();
  meter.setState({ isInRange: false });

  await expect(connector.connectToMeter(meter, signal)).rejects.toThrow();

  expect(statuses).toEqual(['connecting', 'searching', 'unreachable']);
});

it('returns to disconnected when Bluetooth is off', async () => {
  const { meter, link, connector, statuses } = createConnector();
  link.setState({ bluetoothState: 'powered_off' });

  await expect(connector.connectToMeter(meter, signal)).rejects.toThrow();

  expect(statuses).toEqual(['connecting', 'disconnected']);
});
