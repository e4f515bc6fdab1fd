import { useScrollToTop } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import { useCallback, useContext, useRef } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { SCREEN_PADDING } from '../../config/theme';
import { Entrance } from '../common/Entrance';
import { HeaderSurface } from './HeaderSurface';
import { BodyInsetContext } from './Screen';

const CONTENT_GAP = 12;
const OVERSCROLL_HEIGHT = 1000;
// The default anchors the scroll position, which hides prepended and re-sorted rows.
const SCROLL_ANCHORING = { disabled: true };

/** The navy header that scrolls with the body, below a Screen with `hasHero`. */
export function Hero({ style, children }) {
  const { colors } = useTheme();
  return (
    <View>
      <View style={[styles.overscroll, { backgroundColor: colors.header }]} />
      <HeaderSurface hasBottomCircle style={[styles.hero, style]}>
        {children}
      </HeaderSurface>
    </View>
  );
}

/** Pressing the active tab scrolls the view of the returned ref to its top. */
function useTabScrollRef() {
  const scrollRef = useRef(null);
  useScrollToTop(scrollRef);
  return scrollRef;
}

export function ScrollBody({ hero, children, ...scrollProps }) {
  const paddingBottom = useContext(BodyInsetContext);
  const scrollRef = useTabScrollRef();
  return (
    <ScrollView
      ref={scrollRef}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[styles.grow, { paddingBottom }]}
      {...scrollProps}
    >
      {hero}
      <View style={[styles.content, styles.grow]}>{children}</View>
    </ScrollView>
  );
}

/** A FlashList body. `children` scroll above the rows that `renderRow(item, index)` returns. */
export function ListBody({ hero, renderRow, children, ...listProps }) {
  const paddingBottom = useContext(BodyInsetContext) + CONTENT_GAP;
  const scrollRef = useTabScrollRef();
  const renderItem = useCallback(
    ({ item, index }) => (
      <Entrance index={index} style={styles.row}>
        {renderRow(item, index)}
      </Entrance>
    ),
    [renderRow],
  );
  return (
    <FlashList
      ref={scrollRef}
      keyboardShouldPersistTaps="handled"
      maintainVisibleContentPosition={SCROLL_ANCHORING}
      contentContainerStyle={{ paddingBottom }}
      ListHeaderComponent={
        <>
          {hero}
          <View style={styles.content}>{children}</View>
        </>
      }
      renderItem={renderItem}
      {...listProps}
    />
  );
}

const styles = StyleSheet.create({
  grow: { flexGrow: 1 },
  content: {
    paddingHorizontal: SCREEN_PADDING,
    paddingTop: 4,
    paddingBottom: CONTENT_GAP,
    gap: CONTENT_GAP,
  },
  row: { paddingHorizontal: SCREEN_PADDING, paddingBottom: 8 },
  overscroll: {
    position: 'absolute',
    left: 0,
    right: 0,
    top: -OVERSCROLL_HEIGHT,
    height: OVERSCROLL_HEIGHT,
  },
  hero: {
    padding: SCREEN_PADDING,
    paddingTop: 0,
    marginBottom: CONTENT_GAP,
    gap: CONTENT_GAP,
    borderBottomLeftRadius: 30,
    borderBottomRightRadius: 30,
  },
});
