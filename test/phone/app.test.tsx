import { fireEvent, screen, waitFor, within } from '@testing-library/react-native';
import { Modal, Platform, RefreshControl } from 'react-native';
import { DashboardScreen } from '../../apps/mobile/src/features/dashboard/dashboard-screen.tsx';
import { PowerCard } from '../../apps/mobile/src/features/dashboard/power-card.tsx';
import { DeviceRow } from '../../apps/mobile/src/features/devices/list/device-row.tsx';
import { showErrorToast } from '../../apps/mobile/src/ui/index.ts';
import { closeApp, launchApp, waitUntilLoaded } from './support/launch-app.tsx';
import {
  changeAppState,
  finishModalDismissal,
  openLink,
  reportLayouts,
} from './support/native-events.ts';
import { trackRedraws } from './support/redraws.ts';
import { startSystem, type System } from './support/system.ts';

let system: System;

beforeAll(async () => {
  system = await startSystem();
});
afterEach(closeApp);
afterAll(() => system.stop());

async function pressButton(name: string | RegExp) {
  fireEvent.press(await screen.findByRole('button', { name }));
}

async function fillField(label: string, text: string) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
}

describe('signing in', () => {
  test('a password sign-in stores the refresh token in the keychain', async () => {
    const { secureStore } = await launchApp(system, { isSignedIn: false });

    await fillField('Email', system.owner.email);
    await fillField('Password', system.owner.password);
    await pressButton('Sign in');

    await screen.findByText('Simulated home');
    expect(JSON.parse(await secureStore.get('session.v1')).refreshToken).toEqual(
      expect.any(String),
    );
  });

  test('a mailed link signs in while the app waits for the code', async () => {
    await launchApp(system, { isSignedIn: false, path: 'magic-link' });
    await fillField('Email', system.owner.email);
    await pressButton('Send the link');
    await screen.findByLabelText('Code from the email');

    openLink(await system.runAction('readMailedLink'));
    await screen.findByText('Continue only if you asked for this link.');
    await pressButton('Sign in');

    expect(await screen.findByText('Simulated home')).toBeOnTheScreen();
  });
});

describe('sheets', () => {
  async function openRoomSheet() {
    await launchApp(system, { path: 'settings/home/rooms' });
    await pressButton('Add room');
    return screen.UNSAFE_getByType(Modal);
  }

  test('the back button asks before it drops a draft', async () => {
    const sheet = await openRoomSheet();
    await fillField('Name', 'Attic');

    fireEvent(sheet, 'requestClose');

    expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
  });

  test('iOS closes a sheet only after the dialog above it has faded out', async () => {
    await openRoomSheet();
    await fillField('Name', 'Attic');
    await pressButton('Close');

    await pressButton('Discard');
    expect(screen.queryByDisplayValue('Attic') !== null).toBe(Platform.OS === 'ios');

    finishModalDismissal();
    expect(screen.UNSAFE_queryAllByType(Modal).length).toBe(0);
  });

  test('a toast is drawn in the open sheet, and nowhere under it', async () => {
    const sheet = await openRoomSheet();

    showErrorToast('Refused');

    await within(sheet).findByText('Refused');
    expect(screen.getAllByText('Refused', { includeHiddenElements: true }).length).toBe(1);
  });
});

describe('with every tab mounted', () => {
  beforeEach(async () => {
    await launchApp(system);
    for (const path of ['automate?section=automations', 'energy', 'news', 'devices']) {
      openLink(`homeenergy://${path}`);
      await waitUntilLoaded();
    }
  });

  function getDeviceRow(name: string) {
    return screen
      .UNSAFE_getAllByType(DeviceRow.type)
      .find(({ props }) => props.device.name === name);
  }

  test('a state report redraws one row', async () => {
    // A power report follows only the first change while the hub's clock stands still.
    await system.runAction('setDeviceState', 'Office blind', { position: 50 });
    await waitUntilLoaded();
    const listRedrawsOutside = trackRedraws();

    await system.runAction('setDeviceState', 'Office blind', { position: 30 });

    await within(getDeviceRow('Office blind')).findByText(/30%/);
    expect(listRedrawsOutside(getDeviceRow('Office blind'))).toEqual([]);
    expect(listRedrawsOutside()).toContain('Text: Office blind');
  });

  test('a power report redraws only the power card and the row whose watts changed', async () => {
    const powerCard = screen.UNSAFE_getByType(PowerCard);
    const listRedrawsOutside = trackRedraws();

    await system.runAction('setAmbientPower', { baseLoadW: 3000 });

    await within(powerCard).findAllByText(/^3,0\d\d/, { includeHiddenElements: true });
    expect(listRedrawsOutside(powerCard, getDeviceRow('Grid meter'))).toEqual([]);
  });
});

test('a toggle gives haptic feedback', async () => {
  const { playHaptic } = await launchApp(system);

  fireEvent.press(await screen.findByRole('switch', { name: 'Living room light' }));

  await waitFor(() => expect(playHaptic).toHaveBeenCalledWith('selection'));
});

test('pulling down reads the devices again', async () => {
  await launchApp(system);
  const dashboard = within(screen.UNSAFE_getByType(DashboardScreen));
  fetch.mockClear();

  fireEvent(dashboard.UNSAFE_getByType(RefreshControl), 'refresh');

  await waitUntilLoaded();
  expect(fetch.mock.calls.map(([{ url }]) => url)).toContainEqual(
    expect.stringMatching(/devices$/),
  );
});

test('returning from the background subscribes again', async () => {
  await launchApp(system);
  changeAppState('background');
  const sendMessage = jest.spyOn(WebSocket.prototype, 'send');

  changeAppState('active');

  await waitFor(() =>
    expect(sendMessage).toHaveBeenCalledWith(expect.stringContaining('subscribe')),
  );
});

test('the Energy tab draws its chart', async () => {
  await launchApp(system, { path: 'energy' });

  reportLayouts();

  expect(screen.getAllByRole('slider')).not.toHaveLength(0);
});

test("a screen reader's swipe selects a bar of the chart", async () => {
  await launchApp(system, { path: 'energy' });
  reportLayouts();
  const chart = screen.getByRole('slider', { name: 'Consumption chart' });

  fireEvent(chart, 'accessibilityAction', { nativeEvent: { actionName: 'increment' } });

  expect(chart).toHaveAccessibilityValue({ text: /^00:00 – 01:00/ });
});

test('a day of the calendar opens on its routines', async () => {
  await launchApp(system, { path: 'automate?section=calendar' });

  await pressButton(/, Today, /);

  expect(await screen.findByText('Good morning')).toBeOnTheScreen();
});
