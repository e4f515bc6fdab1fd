import { useIsFocused } from '@react-navigation/native';
import {
  KeyboardAvoidingView,
  ScrollView,
  StyleSheet,
  View,
} from 'react-native';
import { Dialog, Portal, useTheme } from 'react-native-paper';
import Animated, { FadeIn } from 'react-native-reanimated';
import { useSafeAreaFrame } from 'react-native-safe-area-context';
import { SCREEN_PADDING } from '../../config/theme';
import { useAcceptsTouches } from '../../hooks/useAcceptsTouches';
import { IconTile } from './Icon';
import { Typography } from './Typography';

const MAX_WIDTH = 420;

/** A dialog that is open while it is rendered. `children` are its fields and buttons. */
export function PromptDialog({
  icon,
  title,
  message,
  isDismissable = true,
  onDismiss,
  children,
}) {
  const theme = useTheme();
  const acceptsTouches = useAcceptsTouches();
  const isFocused = useIsFocused();
  const width = Math.min(
    useSafeAreaFrame().width - 2 * SCREEN_PADDING,
    MAX_WIDTH,
  );
  // The notification can open another screen while a dialog is up.
  if (!isFocused) {
    return null;
  }
  return (
    <Portal theme={theme.screenTheme ?? theme}>
      <KeyboardAvoidingView behavior="padding" style={styles.fill}>
        <Animated.View
          role="dialog"
          aria-modal
          aria-label={title}
          entering={FadeIn.duration(150)}
          style={styles.fill}
        >
          <Dialog
            visible
            dismissable={isDismissable && acceptsTouches}

            onDismiss={onDismiss}
            style={[styles.dialog, { width }]}
          >
            <View style={styles.frame}>
              <ScrollView
                keyboardShouldPersistTaps="handled"
                contentContainerStyle={styles.content}
              >
                <View style={styles.heading}>
                  {icon && <IconTile name={icon} />}
                  <Typography role="heading" variant="barTitle" align="center">
                    {title}
                  </Typography>
                  {message && (
                    <Typography color="onSurfaceVariant" align="center">
                      {message}
                    </Typography>
                  )}
                </View>
                {children}
              </ScrollView>
            </View>
          </Dialog>
        </Animated.View>
      </KeyboardAvoidingView>
    </Portal>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  dialog: {
    alignSelf: 'center',
    maxHeight: '100%',
    flexShrink: 1,
    marginVertical: 12,
    borderRadius: 24,
    marginHorizontal: 0,
  },
  // Dialog gives its first child a top margin.
  frame: { marginTop: 0, flexShrink: 1 },
  content: { padding: 24, gap: 16 },
  heading: { alignItems: 'center', gap: 10 },
});
