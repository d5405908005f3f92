import { fireEvent, screen } from '@testing-library/react-native';
import { RefreshControl } from 'react-native';

import { setOnline } from '../test/createTestServices';
import { advanceTime, renderSignedInApp } from '../test/renderApp';

async function pullToRefresh() {
  fireEvent(screen.UNSAFE_getByType(RefreshControl), 'refresh');
  await advanceTime(1000);
}

it('reports a refresh that fails', async () => {
  const { services } = await renderSignedInApp();
  setOnline(services, false);

  await pullToRefresh();

  expect(screen.getByText('Couldn’t refresh')).toBeOnTheScreen();
});

it('shows no toast after a refresh that succeeds', async () => {
  await renderSignedInApp();

  await pullToRefresh();

  expect(screen.queryByText('Couldn’t refresh')).toBeNull();
});
