import { useWindowDimensions } from 'react-native';
import {
  SafeAreaFrameContext,
  SafeAreaInsetsContext,
  SafeAreaProvider,
} from 'react-native-safe-area-context';

// The same breakpoint hides the control panel in preview.css.
const MAX_PHONE_WINDOW_WIDTH = 720;
const NO_INSETS = { top: 0, right: 0, bottom: 0, left: 0 };
const PHONES = {
  large: {
    frame: { width: 390, height: 844 },
    insets: { ...NO_INSETS, top: 47, bottom: 28 },
  },
  small: {
    frame: { width: 360, height: 640 },
    insets: { ...NO_INSETS, top: 24 },
  },
  landscape: {
    frame: { width: 844, height: 390 },
    insets: { top: 0, right: 47, bottom: 21, left: 47 },
  },
};

/** A phone-sized frame with its safe areas, or the whole window at phone widths. */
export function PhoneFrame({ sizeName = 'large', overlay, children }) {
  const windowFrame = useWindowDimensions();
  const isFramed = windowFrame.width > MAX_PHONE_WINDOW_WIDTH;
  const { frame, insets } = isFramed
    ? PHONES[sizeName]
    : { frame: windowFrame, insets: NO_INSETS };

  return (
    <main
      className={isFramed ? `phone framed ${sizeName}` : 'phone'}
      style={{ width: frame.width, height: frame.height }}
    >
      <SafeAreaProvider>
        <SafeAreaFrameContext value={frame}>
          <SafeAreaInsetsContext value={insets}>
            {children}
          </SafeAreaInsetsContext>
        </SafeAreaFrameContext>
      </SafeAreaProvider>
      {overlay}
    </main>
  );
}
