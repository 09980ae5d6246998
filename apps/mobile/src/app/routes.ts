import type { Home } from '@home-energy/core/api/homes';
import { hasPermission } from '@home-energy/core/rules/permissions';
import type { LinkingOptions } from '@react-navigation/native';
import * as features from './features.ts';
import {
  TAB_NAMES,
  type Feature,
  type ScreenDefinition,
  type ScreenName,
  type StackParamList,
} from './navigation.ts';

const FEATURES: Feature[] = Object.values(features);

export const SCREENS = FEATURES.flatMap((feature) => Object.entries(feature.screens ?? {})).map(
  ([name, screen]) => ({ name: name as ScreenName, ...(screen as ScreenDefinition) }),
);

export const TABS = FEATURES.flatMap((feature) => feature.tab ?? []).sort(
  (first, second) => TAB_NAMES.indexOf(first.name) - TAB_NAMES.indexOf(second.name),
);

export function canOpenScreen({ access }: ScreenDefinition, isSignedIn: boolean, home?: Home) {
  if (access === 'public') return true;
  if (access === 'signed-out') return !isSignedIn;
  if (access === 'signed-in') return isSignedIn;
  return home !== undefined && hasPermission(home, access);
}

export function getFirstScreen(isSignedIn: boolean, home?: Home): ScreenName {
  if (!isSignedIn) return 'SignIn';
  return home ? 'Tabs' : 'HomePicker';
}

function toPathsByName(routes: { name: string; path: string }[]) {
  return Object.fromEntries(routes.map(({ name, path }) => [name, path]));
}

export function createLinking(
  prefixes: string[],
  hasHome: boolean,
): LinkingOptions<StackParamList> {
  return {
    prefixes,
    config: {
      // Puts the tabs under a linked screen, so that Android's back button leads to them.
      initialRouteName: hasHome ? 'Tabs' : undefined,
      screens: { ...toPathsByName(SCREENS), Tabs: { screens: toPathsByName(TABS) } },
    },
  };
}
