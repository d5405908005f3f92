import { screen } from '@testing-library/react-native';

import { FakeMeter } from '../../../dev/meter/FakeMeter';
import { SERIAL } from '../../../test/builders/recordBuilders';
import { buildOpenWaterRecording } from '../../../test/meter/meterHarness';
import { renderPairedApp } from '../../../test/meter/renderMeterApp';
import { advanceTime, openTab, pressButton } from '../../../test/renderApp';

const mockOnTabRender = jest.fn();

jest.mock('../../../navigation/Tabs', () => {
  const { Profiler } = jest.requireActual('react');
  const { Tabs } = jest.requireActual('../../../navigation/Tabs');
  return {
    Tabs: () => (
      <Profiler id="tabs" onRender={mockOnTabRender}>
        <Tabs />
      </Profiler>
    ),
  };
});

/** Mounts every tab, then starts to download one long workout over a slow link. */
async function startSlowDownload() {
  const meter = new FakeMeter({ serial: SERIAL });
  meter.recordSwim(buildOpenWaterRecording(1000, 3600));
  const { link } = await renderPairedApp({ meter });
  for (const name of ['History', 'Programs', 'Courses', 'Settings', 'Home']) await openTab(name);
  link.setState({ bytesPerSecond: 1000 });
  await pressButton('Sync');
  await advanceTime(1000);
}

it('renders none of the five tabs while the progress advances', async () => {
  await startSlowDownload();
  mockOnTabRender.mockClear();

  await advanceTime(5000);

  expect(screen.getByRole('progressbar')).toHaveAccessibilityValue({ now: 63 });
  expect(mockOnTabRender).toHaveBeenCalledTimes(0);
});
