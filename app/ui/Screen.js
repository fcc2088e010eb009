import { createContext, useContext, useState } from 'react';
import { FlatList, KeyboardAvoidingView, RefreshControl, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { syncNow } from '../api/workspace';
import { IconButton } from './Button';
import { useT } from './i18n';
import { useLayout } from './layout';
import { goBack } from './links';
import { Text } from './Text';
import { GUTTER, HEADER_HEIGHT, TOUCH, useColors } from './theme';

/** What the route table knows of a screen: its `title` key, whether it is a stack's `root`, and if it has `tabs`. */
export const RouteInfo = createContext({ root: true });

function Header({ title, action }) {
  const t = useT();
  const colors = useColors();
  const route = useContext(RouteInfo);
  const { top } = useSafeAreaInsets();
  const { cramped } = useLayout();
  return (
    <View
      role="banner"
      style={[styles.header, { paddingTop: top, backgroundColor: colors.card, borderColor: colors.border }]}
    >
      <View style={[styles.side, cramped && styles.snug]}>
        {!route.root && <IconButton icon="chevron-back" size={26} label={t('common.back')} onPress={goBack} />}
      </View>
      <Text heading center aria-level={1} variant="headline" maxScale={1.5} style={styles.title}>
        {title ?? (route.title && t(route.title))}
      </Text>
      <View style={[styles.side, styles.actions, cramped && styles.snug]}>{action}</View>
    </View>
  );
}

function useRefreshControl() {
  const [refreshing, setRefreshing] = useState(false);
  const refresh = async () => {
    setRefreshing(true);
    await syncNow();
    setRefreshing(false);
  };
  return <RefreshControl refreshing={refreshing} onRefresh={refresh} />;
}

/**
 * Scrolling content and a `footer` that stays in reach: the body of a Screen, or one pane of it.
 * `wide` gives a tablet's width to Columns, `scroll={false}` is for a List, and `refreshes` adds pull to refresh.
 */
export function Page({ footer, scroll = true, wide, refreshes, scrollRef, children }) {
  const { border } = useColors();
  const refreshControl = useRefreshControl();
  return (
    <>
      {scroll ? (
        <ScrollView
          ref={scrollRef}
          tabIndex={0}
          keyboardShouldPersistTaps="handled"
          refreshControl={refreshes ? refreshControl : undefined}
          contentContainerStyle={[styles.content, wide ? styles.wide : styles.narrow]}
        >
          {children}
        </ScrollView>
      ) : (
        children
      )}
      {footer ? (
        <View style={[styles.footer, { borderColor: border }]}>
          <View style={[styles.footerContent, styles.narrow]}>{footer}</View>
        </View>
      ) : null}
    </>
  );
}

/** A header over a Page, clear of the keyboard. `title` replaces the route's, and `action` holds up to two IconButtons. */
export function Screen({ title, action, ...page }) {
  const { background } = useColors();
  const { tabs } = useContext(RouteInfo);
  const { rail } = useLayout();
  const { bottom, right } = useSafeAreaInsets();
  return (
    <KeyboardAvoidingView behavior="padding" style={[styles.fill, { backgroundColor: background }]}>
      <Header title={title} action={action} />
      <View role="main" style={[styles.fill, { paddingBottom: tabs && !rail ? 0 : bottom, paddingRight: right }]}>
        <Page {...page} />
      </View>
    </KeyboardAvoidingView>
  );
}

/** A Screen's ground and header bar, for the moment before it is drawn. */
export function BlankScreen() {
  const { background, card, border } = useColors();
  const { top } = useSafeAreaInsets();
  return (
    <View style={[styles.fill, { backgroundColor: background }]}>
      <View style={[styles.header, { paddingTop: top, backgroundColor: card, borderColor: border }]}>
        <View style={styles.side} />
      </View>
    </View>
  );
}

/** A FlatList with a Screen's margins and pull to refresh, for anything that can grow long. */
export function List({ contentContainerStyle, wide, ...props }) {
  return (
    <FlatList
      keyboardShouldPersistTaps="handled"
      initialNumToRender={12}
      maxToRenderPerBatch={4}
      windowSize={5}
      refreshControl={useRefreshControl()}
      contentContainerStyle={[styles.list, wide ? styles.wide : styles.narrow, contentContainerStyle]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  header: { flexDirection: 'row', alignItems: 'center', borderBottomWidth: StyleSheet.hairlineWidth },
  side: {
    minWidth: TOUCH * 2 + 8,
    minHeight: HEADER_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: 4,
  },
  snug: { minWidth: TOUCH },
  actions: { justifyContent: 'flex-end' },
  title: { flex: 1, paddingVertical: 4 },
  narrow: { width: '100%', maxWidth: 680, alignSelf: 'center' },
  wide: { width: '100%', maxWidth: 1120, alignSelf: 'center' },
  content: { flexGrow: 1, padding: GUTTER, paddingBottom: 28, gap: 20 },
  list: { padding: GUTTER, paddingBottom: 28 },
  footer: { borderTopWidth: StyleSheet.hairlineWidth },
  footerContent: { paddingHorizontal: GUTTER, paddingVertical: 10, gap: 8 },
});
