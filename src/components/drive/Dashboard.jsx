import { StyleSheet, View } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';
import { SCREEN_PADDING } from '../../config/theme';
import { useLayoutSize } from '../../hooks/useLayoutSize';
import { clamp } from '../../simulation/numeric';
import { PowerRing } from '../charts/PowerRing';
import { ScrollBody } from '../layout/ScreenBody';
import { DashboardFigures } from './DashboardFigures';

const MIN_RING_SIZE = 136;
const MAX_RING_SIZE = 256;

/**
 * The body of Live Trip and Demo Ride. The ring takes the height that the figures
 * leave, so that both fit without scrolling; `children` follow below them.
 */
export function Dashboard({ banner, children, ...figureProps }) {
  const frame = useSafeAreaFrame();
  const [bodySize, handleBodyLayout] = useLayoutSize();
  const [figuresSize, handleFiguresLayout] = useLayoutSize();
  const isLandscape = frame.width > frame.height;
  const freeHeight = isLandscape
    ? bodySize.height
    : bodySize.height - figuresSize.height;

  return (
    <>
      <View style={styles.banner}>{banner}</View>
      <ScrollBody onLayout={handleBodyLayout}>
        <View style={isLandscape ? styles.landscape : styles.column}>
          <PowerRing
            powerW={figureProps.reading?.powerW ?? null}
            size={Math.floor(clamp(freeHeight, MIN_RING_SIZE, MAX_RING_SIZE))}
          />
          <View
            style={[styles.column, isLandscape && styles.landscapeFigures]}
            onLayout={handleFiguresLayout}
          >
            <DashboardFigures isLandscape={isLandscape} {...figureProps} />
          </View>
        </View>
        {children}
      </ScrollBody>
    </>
  );
}

const styles = StyleSheet.create({
  banner: { paddingHorizontal: SCREEN_PADDING, paddingBottom: 4 },
  column: { gap: 8 },
  landscape: { flexDirection: 'row', gap: 24 },
  landscapeFigures: { flex: 1 },
});
