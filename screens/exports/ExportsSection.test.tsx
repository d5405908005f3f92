import { act, screen } from '@testing-library/react-native';

import { buildLink } from '../../test/builders/exportBuilders';
import { setOnline } from '../../test/createTestServices';
import { mockConsentPage } from '../../test/mockConsentPage';
import { advanceTime, openTab, pressButton, renderSignedInApp } from '../../test/renderApp';

async function renderLinkedApp(status = 'connected') {
  const app = await renderSignedInApp();
  app.serverAccount.writeExportLinks([buildLink({ status })]);
  await advanceTime();
  return app;
}

async function chooseStravaAction(label: string) {
  await openTab('Settings');
  await pressButton(/Strava/);
  await pressButton(label);
}

function getStravaRow() {
  return screen.getByRole('button', { name: /Strava/ });
}

describe('the platform list', () => {
  it('has only the platforms that the server offers', async () => {
    const { services } = await renderSignedInApp();
    services.server.apiServer.exportPlatforms = ['intervals_icu'];

    await openTab('Settings');

    expect(screen.getByText('intervals.icu')).toBeOnTheScreen();
    expect(screen.queryByText('Strava')).toBeNull();
  });

  it('says when the server offers no platform', async () => {
    const { services } = await renderSignedInApp();
    services.server.apiServer.exportPlatforms = [];

    await openTab('Settings');

    expect(screen.getByText('No apps to connect yet')).toBeOnTheScreen();
  });

  it('shows a skeleton while it loads', async () => {
    const { services } = await renderSignedInApp();
    services.server.delayMs = 5000;

    await openTab('Settings');

    expect(screen.getByRole('progressbar', { name: 'Loading' })).toBeOnTheScreen();
  });

  it('has the stored links while offline', async () => {
    const { services } = await renderLinkedApp();
    setOnline(services, false);

    await openTab('Settings');

    expect(getStravaRow()).toHaveTextContent(/Connected/);
  });

  it('loads when the network returns', async () => {
    const { services } = await renderSignedInApp();
    setOnline(services, false);
    await openTab('Settings');

    await act(async () => setOnline(services, true));

    expect(await screen.findByText('Strava')).toBeOnTheScreen();
  });

  it('can be reloaded after a server error', async () => {
    const { services } = await renderSignedInApp();
    services.server.forcedStatus = 503;
    await openTab('Settings');
    services.server.forcedStatus = null;

    await pressButton('Reload');

    expect(screen.getByText('Strava')).toBeOnTheScreen();
  });
});

describe('connecting', () => {
  it('marks the platform as connected', async () => {
    const { services } = await renderSignedInApp();
    mockConsentPage(services, 'authorized');

    await chooseStravaAction('Connect');

    expect(getStravaRow()).toHaveTextContent(/Connected/);
  });

  it.each([
    ['declined', 'Strava isn’t connected'],
    ['missing_scope', 'Uploads weren’t allowed'],
    ['consent_expired', 'That request has expired'],
    ['unavailable', 'Strava isn’t answering'],
  ])('explains the failure %s', async (result, expectedTitle) => {
    const { services } = await renderSignedInApp();
    mockConsentPage(services, result);

    await chooseStravaAction('Connect');

    expect(screen.getByRole('heading', { name: expectedTitle })).toBeOnTheScreen();
  });

  it('can be retried from the explanation', async () => {
    const { services } = await renderSignedInApp();
    mockConsentPage(services, 'missing_scope');
    await chooseStravaAction('Connect');
    mockConsentPage(services, 'authorized');

    await pressButton('Retry');

    expect(await screen.findByText('Connected to Strava')).toBeOnTheScreen();
  });

  it('ends without a dialog when the user closes the consent page', async () => {
    await renderSignedInApp();

    await chooseStravaAction('Connect');

    expect(getStravaRow()).toHaveTextContent(/Not connected/);
    expect(screen.queryByRole('button', { name: 'Not now' })).toBeNull();
  });

  it('renews an expired link', async () => {
    const { services } = await renderLinkedApp('expired');
    mockConsentPage(services, 'authorized');

    await chooseStravaAction('Reconnect');

    expect(getStravaRow()).toHaveTextContent(/Connected/);
  });

  it('removes the prompt of an expired link from Home', async () => {
    const { services } = await renderLinkedApp('expired');
    mockConsentPage(services, 'authorized');
    const prompt = screen.getByText('Strava is paused');

    await pressButton('Reconnect');

    expect(prompt).not.toBeOnTheScreen();
  });
});

describe('disconnecting', () => {
  it('removes the link once confirmed', async () => {
    await renderLinkedApp();
    await chooseStravaAction('Disconnect');

    await pressButton('Disconnect');

    expect(getStravaRow()).toHaveTextContent(/Not connected/);
  });

  it('keeps the link when cancelled', async () => {
    await renderLinkedApp();
    await chooseStravaAction('Disconnect');

    await pressButton('Cancel');

    expect(getStravaRow()).toHaveTextContent(/Connected/);
  });

  it('reports that the phone is offline', async () => {
    const { services } = await renderLinkedApp();
    await chooseStravaAction('Disconnect');
    setOnline(services, false);

    await pressButton('Disconnect');

    expect(await screen.findByText('You’re offline')).toBeOnTheScreen();
  });
});
