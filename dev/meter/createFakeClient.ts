import { CommandClient } from '../../services/meter/CommandClient';
import { MeterConnector } from '../../services/meter/MeterConnector';

import type { FakeMeter } from './FakeMeter';
import type { FakeMeterLink } from './FakeMeterLink';

/** The real command client on a fake meter, for use without the stores. */
export function createFakeClient(link: FakeMeterLink, meter: FakeMeter): CommandClient {
  return new CommandClient(new MeterConnector(link), meter, new AbortController().signal);
}
