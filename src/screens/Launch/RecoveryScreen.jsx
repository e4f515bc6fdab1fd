import { ScrollView, StatusBar, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { EmptyState } from '../../components/common/EmptyState';
import { HeaderSurface } from '../../components/layout/HeaderSurface';
import { SCREEN_PADDING } from '../../config/theme';

/** A full-screen message that needs no navigator. Takes the props of EmptyState. */
export function RecoveryScreen(props) {
  const insets = useSafeAreaInsets();
  return (
    <HeaderSurface hasTopCircle hasBottomCircle style={styles.screen}>
      <StatusBar barStyle="light-content" />
      <ScrollView
        contentContainerStyle={[
          styles.content,
          { paddingTop: insets.top, paddingBottom: insets.bottom },
        ]}
      >
        <EmptyState {...props} />
      </ScrollView>
    </HeaderSurface>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  content: { flexGrow: 1, paddingHorizontal: SCREEN_PADDING },
});
