import { convertDayToUtcDate } from '../../domain/calendar';
import { MS_PER_SECOND, SECONDS_PER_HOUR, SECONDS_PER_MINUTE } from '../../domain/units';
import { type Clock, getToday } from '../../services/clock';
import { generateOpenWaterSwim } from '../demo/openWaterSwim';
import { generatePoolSwim } from '../demo/poolSwim';
import { FakeMeter } from '../meter/FakeMeter';
import { FakeMeterLink } from '../meter/FakeMeterLink';

export const FULL_METER_SERIAL = 'LC-004F21';
const POOL_METER_SERIAL = 'LC-009C07';
const LINK_BYTES_PER_SECOND = 3000;

/** One meter of each model, each with three swims whose IDs stay the same all day. */
export function createDemoMeterLink(clock: Clock): FakeMeterLink {
  function getStart(daysAgo: number, hour: number): { seed: number; startTs: number } {
    const midnightMs = convertDayToUtcDate(getToday(clock) - daysAgo).getTime();
    const offsetS = clock.getUtcOffsetMin(midnightMs) * SECONDS_PER_MINUTE;
    return { seed: hour, startTs: midnightMs / MS_PER_SECOND + hour * SECONDS_PER_HOUR - offsetS };
  }

  const fullMeter = new FakeMeter({ serial: FULL_METER_SERIAL });
  fullMeter.recordSwim(generatePoolSwim(getStart(3, 12)));
  fullMeter.recordSwim(generateOpenWaterSwim(getStart(2, 16)));
  fullMeter.recordSwim(generatePoolSwim({ ...getStart(1, 13), turnError: 'missed_turn' }));

  const poolMeter = new FakeMeter({
    serial: POOL_METER_SERIAL,
    model: 'pool_only',
    battery: 54,
    rssiDbm: -72,
  });
  poolMeter.recordSwim(generatePoolSwim({ ...getStart(6, 12), poolUnit: 'yd' }));
  poolMeter.recordSwim(generatePoolSwim({ ...getStart(5, 14), poolLength: 50 }));
  poolMeter.recordSwim(generatePoolSwim({ ...getStart(4, 15), turnError: 'false_turn' }));

  return new FakeMeterLink([fullMeter, poolMeter], { bytesPerSecond: LINK_BYTES_PER_SECOND });
}
