import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { HeaderHeightContext } from '@react-navigation/elements';
import { useNavigation } from '@react-navigation/native';
import { FlashList, type FlashListProps } from '@shopify/flash-list';
import { use, useLayoutEffect, useState, type ReactElement, type ReactNode } from 'react';
import { KeyboardAvoidingView, RefreshControl, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useRuntime } from '../data/runtime.ts';
import { reloadQueries } from '../data/store.ts';
import { Column, Row } from './layout.tsx';
import { ListCell } from './list-cell.tsx';
import { ScrollArea } from './scroll-area.tsx';
import { createStyles, MAX_CONTENT_WIDTH, spacing } from './theme.ts';

interface FrameProps {
  /** Replaces the title that the screen declared. */
  title?: string;
  /** Icon buttons at the end of the header. */
  headerActions?: ReactNode;
  /** Stays at the bottom, above the keyboard: the screen's main button. */
  footer?: ReactNode;
  children?: ReactNode;
}

/** Centres the content, and keeps it clear of the notch and the home bar. */
function useContentPadding(hasFooter = false) {
  const { width } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const hasTabBar = use(BottomTabBarHeightContext) !== undefined;
  const margin = spacing.lg + Math.max(insets.left, insets.right);
  return {
    paddingTop: spacing.md,
    paddingHorizontal: Math.max(margin, (width - MAX_CONTENT_WIDTH) / 2),
    paddingBottom: spacing.lg + (hasTabBar || hasFooter ? 0 : insets.bottom),
  };
}

function usePullToRefresh() {
  const { store } = useRuntime();
  const [refreshing, setRefreshing] = useState(false);

  function onRefresh() {
    setRefreshing(true);
    void reloadQueries(store, ['all']).finally(() => setRefreshing(false));
  }
  return { refreshing, onRefresh };
}

function Frame({ title, headerActions, footer, children }: FrameProps) {
  const styles = useStyles();
  const navigation = useNavigation();
  const footerPadding = useContentPadding();
  const headerHeight = use(HeaderHeightContext);

  useLayoutEffect(() => {
    if (title !== undefined) navigation.setOptions({ title });
  }, [navigation, title]);

  useLayoutEffect(() => {
    if (!headerActions) return;
    navigation.setOptions({ headerRight: () => <Row gap="none">{headerActions}</Row> });
    return () => navigation.setOptions({ headerRight: undefined });
  }, [navigation, headerActions]);

  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={headerHeight}
      style={styles.frame}
    >
      {children}
      {Boolean(footer) && <View style={[styles.footer, footerPadding]}>{footer}</View>}
    </KeyboardAvoidingView>
  );
}

interface ScreenProps extends FrameProps {
  /** Pulling down reloads every query. */
  refreshable?: boolean;
}

/** The root of a screen. It scrolls, and spaces its children evenly. */
export function Screen({ refreshable, children, ...frameProps }: ScreenProps) {
  const styles = useStyles();
  const padding = useContentPadding(Boolean(frameProps.footer));
  const pullToRefresh = usePullToRefresh();
  return (
    <Frame {...frameProps}>
      <ScrollArea
        refreshControl={refreshable ? <RefreshControl {...pullToRefresh} /> : undefined}
        contentContainerStyle={[styles.content, padding]}
      >
        {children}
      </ScrollArea>
    </Frame>
  );
}

interface ListScreenProps<Item> extends Omit<FrameProps, 'children'>, FlashListProps<Item> {
  /** Scrolls with the list, above its first item. */
  header?: ReactNode;
  /** Shown while there are no items: an `EmptyState` or a `QueryFallback`. */
  empty?: ReactElement;
}

/** The root of a screen that is one long list. It takes the props of `FlashList`. */
export function ListScreen<Item>(props: ListScreenProps<Item>) {
  const { title, headerActions, footer, header, empty, ...listProps } = props;
  const styles = useStyles();
  const padding = useContentPadding(Boolean(footer));
  const pullToRefresh = usePullToRefresh();
  return (
    <Frame title={title} headerActions={headerActions} footer={footer}>
      <FlashList
        CellRendererComponent={ListCell}
        keyboardShouldPersistTaps="handled"
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={padding}
        ListHeaderComponent={header ? <Column style={styles.listHeader}>{header}</Column> : null}
        ListEmptyComponent={empty}
        {...pullToRefresh}
        {...listProps}
      />
    </Frame>
  );
}

const useStyles = createStyles(({ colors }) => ({
  frame: { flex: 1, backgroundColor: colors.background },
  content: { flexGrow: 1, gap: spacing.lg },
  listHeader: { paddingBottom: spacing.sm },
  footer: { gap: spacing.sm, borderTopWidth: 1, borderColor: colors.hairline },
}));
