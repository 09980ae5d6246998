import { hasPermission } from '@home-energy/core/rules/permissions';
import { createBottomTabNavigator, type BottomTabHeaderProps } from '@react-navigation/bottom-tabs';
import { useIsFocused } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { SafeAreaView, useSafeAreaInsets } from 'react-native-safe-area-context';
import { useHome } from '../data/index.ts';
import { Row, spacing, Text, useTheme } from '../ui/index.ts';
import { MAX_CONTENT_WIDTH } from '../ui/theme.ts';
import type { TabParamList } from './navigation.ts';
import { TABS } from './routes.ts';
import { renderInErrorBoundary } from './screen-error-boundary.tsx';
import { TabScene, useHiddenTabStyle } from './tab-scene.tsx';

const BAR_HEIGHT = 56;
/** Hidden tabs mount one at a time, so that no commit delays a tap for long. */
const PRELOAD_INTERVAL_MS = 50;

const Tab = createBottomTabNavigator<TabParamList>();

function TabHeader({ options }: BottomTabHeaderProps) {
  const hiddenStyle = useHiddenTabStyle();
  return (
    <SafeAreaView edges={['top', 'left', 'right']} style={hiddenStyle}>
      <Row justify="space-between" gap="xs" style={styles.header}>
        <Text variant="title" role="heading" numberOfLines={2} maxFontSizeMultiplier={1.3}>
          {options.title}
        </Text>
        {options.headerRight?.({ canGoBack: false })}
      </Row>
    </SafeAreaView>
  );
}

export function TabNavigator() {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const areTabsVisible = useIsFocused();
  const home = useHome();
  const tabs = TABS.filter((tab) => hasPermission(home, tab.access));

  return (
    <Tab.Navigator
      layout={({ children }) => (
        <>
          {children}
          {tabs.map(({ name, Prefetcher }) => Prefetcher && <Prefetcher key={name} />)}
        </>
      )}
      screenOptions={{
        lazy: false,
        header: (props) => <TabHeader {...props} />,
        tabBarActiveTintColor: colors.text,
        tabBarInactiveTintColor: colors.secondary,
        tabBarStyle: { height: BAR_HEIGHT + insets.bottom },
        tabBarLabelStyle: styles.label,
      }}
    >
      {tabs.map((tab, index) => (
        <Tab.Screen
          key={tab.name}
          name={tab.name}
          component={tab.component}
          layout={(props) => (
            <TabScene preloadDelayMs={areTabsVisible ? (index + 1) * PRELOAD_INTERVAL_MS : null}>
              {renderInErrorBoundary(props)}
            </TabScene>
          )}
          options={{
            title: t(tab.title),
            tabBarLabel: t(tab.title),
            tabBarIcon: ({ color, focused }) => (
              <tab.icon color={color} size={24} strokeWidth={focused ? 2.25 : 1.5} />
            ),
          }}
        />
      ))}
    </Tab.Navigator>
  );
}

const styles = StyleSheet.create({
  header: {
    alignSelf: 'center',
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH + 2 * spacing.lg,
    minHeight: BAR_HEIGHT,
    paddingTop: spacing.sm,
    paddingLeft: spacing.lg,
    paddingRight: spacing.xs,
  },
  label: { fontSize: 11, lineHeight: 14, fontWeight: '600' },
});
