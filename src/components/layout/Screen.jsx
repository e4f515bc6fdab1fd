import { useIsFocused } from '@react-navigation/native';
import { createContext } from 'react';
import {
  KeyboardAvoidingView,
  StatusBar,
  StyleSheet,
  View,
} from 'react-native';
import { useTheme } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SCREEN_PADDING } from '../../config/theme';
import { useAcceptsTouches } from '../../hooks/useAcceptsTouches';
import { HeaderSurface } from './HeaderSurface';
import { TAB_CIRCLE_RISE, useTabBarHeight } from './tabBarMetrics';
import { WriteFailureBanner } from './WriteFailureBanner';

/** The space that a screen's scrolling body must leave free at its end. */
export const BodyInsetContext = createContext(0);

/** Renders only on the focused screen, so that the app has one of each. */
function FocusedScreenChrome({ hasHero }) {
  const { dark } = useTheme();
  return (
    useIsFocused() && (
      <>
        <StatusBar
          barStyle={dark || hasHero ? 'light-content' : 'dark-content'}
        />
        <WriteFailureBanner />
      </>
    )
  );
}

/**
 * The frame of every screen: a pinned `topBar`, the body, and a pinned `footer`
 * that stays above the keyboard. `hasHero` makes the top bar navy.
 */
export function Screen({
  topBar,
  footer,
  hasHero = false,
  hasTabBar = false,
  children,
}) {
  const { colors } = useTheme();
  const acceptsTouches = useAcceptsTouches();
  const insets = useSafeAreaInsets();
  const tabBarHeight = useTabBarHeight();
  const bottomInset = hasTabBar
    ? tabBarHeight + TAB_CIRCLE_RISE
    : insets.bottom;
  const topBarStyle = { paddingTop: insets.top };

  return (
    <KeyboardAvoidingView
      behavior="padding"
      style={[
        styles.screen,
        {
          backgroundColor: colors.background,
          paddingLeft: insets.left,
          paddingRight: insets.right,
        },
      ]}
    >
      <View style={hasHero && { backgroundColor: colors.header }}>
        {hasHero ? (
          <HeaderSurface hasTopCircle topInset={insets.top} style={topBarStyle}>
            {topBar}
          </HeaderSurface>
        ) : (
          <View style={topBarStyle}>{topBar}</View>
        )}
        <FocusedScreenChrome hasHero={hasHero} />
      </View>
      <BodyInsetContext value={footer ? 0 : bottomInset}>
        {children}
      </BodyInsetContext>
      {footer && (
        <View
          style={[
            styles.footer,
            { paddingBottom: Math.max(insets.bottom, 12) },
          ]}
        >
          {footer}
        </View>
      )}
      {!acceptsTouches && (
        <View collapsable={false} style={StyleSheet.absoluteFill} />
      )}
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  footer: { paddingHorizontal: SCREEN_PADDING, paddingTop: 10, gap: 10 },
});
