import { screen } from '@testing-library/react-native';
import { SCREENS, TABS } from '../../apps/mobile/src/app/routes.ts';
import { SCREEN_CASES } from './screen-cases.ts';
import { closeApp, launchApp, waitUntilLoaded } from './support/launch-app.tsx';
import { listNativeElements, openLink, reportLayouts } from './support/native-events.ts';
import { startSystem, type System } from './support/system.ts';

let system: System;

beforeAll(async () => {
  system = await startSystem();
});
afterAll(() => system.stop());

function buildLink(path: string, { deviceName = 'Terrace shutter', query = {} }): string {
  const params = {
    ...system.linkParams,
    deviceId: system.deviceIds[deviceName],
    protocol: 'zigbee',
  };
  const filledPath = path.replace(/:(\w+)/g, (_match, name) => params[name]);
  return `homeenergy://${filledPath}?${new URLSearchParams(query)}`;
}

/** A browser draws such text, and a phone does not. */
function listStringsOutsideText(): unknown[] {
  return listNativeElements()
    .filter(({ type }) => type !== 'Text')
    .flatMap(listRenderedStrings);
}

function listRenderedStrings({ children }): string[] {
  return children.flatMap((child) => {
    if (typeof child === 'string') return child;
    return typeof child.type === 'string' ? [] : listRenderedStrings(child);
  });
}

describe.each([
  {
    title: 'signed out',
    isSignedIn: false,
    firstPath: 'sign-in',
    routes: SCREENS.filter(({ access }) => access === 'signed-out'),
  },
  {
    title: 'signed in',
    isSignedIn: true,
    firstPath: 'news',
    routes: [...SCREENS.filter(({ access }) => access !== 'signed-out'), ...TABS],
  },
])('$title', ({ isSignedIn, firstPath, routes }) => {
  beforeAll(() => launchApp(system, { isSignedIn, path: firstPath }));
  afterEach(() => openLink(`homeenergy://${firstPath}`));
  afterAll(closeApp);

  test.each(routes)('a link opens $name', async ({ name, path }) => {
    const screenCase = SCREEN_CASES[name];
    if (!screenCase) throw new Error(`Screen "${name}" has no entry in screen-cases.ts`);

    openLink(buildLink(path, screenCase));
    await screen.findAllByText(screenCase.text, { exact: false });
    await waitUntilLoaded();
    reportLayouts();

    expect(screen.queryByText('This could not be loaded')).toBeNull();
    expect(listStringsOutsideText()).toEqual([]);
  });
});
