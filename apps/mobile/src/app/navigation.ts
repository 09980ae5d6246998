import type { Access } from '@home-energy/core/api/endpoint';
import type { PeriodUnit } from '@home-energy/core/rules/energy/periods';
import type { Permission } from '@home-energy/core/rules/permissions';
import type { LocalDate } from '@home-energy/core/rules/time';
import { useIsFocused, useNavigation, type NavigatorScreenParams } from '@react-navigation/native';
import type {
  NativeStackNavigationProp,
  NativeStackScreenProps,
} from '@react-navigation/native-stack';
import type { ParseKeys } from 'i18next';
import type { LucideIcon } from 'lucide-react-native';
import { useState, type ComponentType } from 'react';

export const TAB_NAMES = ['Dashboard', 'Devices', 'Automate', 'Energy', 'News'] as const;
type TabName = (typeof TAB_NAMES)[number];
export type TabParamList = Record<Exclude<TabName, 'Automate' | 'Energy'>, undefined> & {
  Automate: { section?: 'scenarios' | 'automations' | 'calendar' } | undefined;
  /** `date` is any day of the period to show. */
  Energy: { unit?: PeriodUnit; date?: LocalDate } | undefined;
};

/** The parameters of each screen. A feature adds its screens by module augmentation. */
export interface ScreenParams {
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
}

export type ScreenName = keyof ScreenParams;
export type StackParamList = { [Name in ScreenName]: ScreenParams[Name] };
export type ScreenProps<Name extends ScreenName> = NativeStackScreenProps<StackParamList, Name>;

export interface ScreenDefinition<Name extends ScreenName = ScreenName> {
  component: ComponentType<ScreenProps<Name>>;
  title: ParseKeys;
  /** Of its deep link: `devices/:deviceId`. Other parameters go in the query string. */
  path: string;
  /** Without this access, the screen does not exist. A permission also needs an open home. */
  access: Access | 'signed-out';
  headerShown?: boolean;
}

interface TabDefinition {
  name: keyof TabParamList;
  component: ComponentType;
  title: ParseKeys;
  icon: LucideIcon;
  path: string;
  access: Permission;
  /** Reads the tab's queries and draws nothing, so that they are cached before the tab opens. */
  Prefetcher?: ComponentType;
}

export interface Feature {
  tab?: TabDefinition;
  screens?: { [Name in ScreenName]?: ScreenDefinition<Name> };
}

export function useAppNavigation() {
  return useNavigation<NativeStackNavigationProp<StackParamList>>();
}

/** Goes back or, from a screen that a link opened directly, to the first screen. */
export function useGoBack(): () => void {
  const navigation = useAppNavigation();
  return () => {
    const [firstScreen = 'Tabs'] = navigation.getState().routeNames;
    if (navigation.canGoBack()) navigation.goBack();
    else navigation.reset({ routes: [{ name: firstScreen }] });
  };
}

/** False while a screen has only been mounted in the background. */
export function useWasFocused(): boolean {
  const isFocused = useIsFocused();
  const [wasFocused, setWasFocused] = useState(isFocused);
  if (isFocused && !wasFocused) setWasFocused(true);
  return wasFocused;
}
