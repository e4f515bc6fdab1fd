import { MaterialDesignIcons } from '@react-native-vector-icons/material-design-icons/static';
import { useEffect } from 'react';
import { StyleSheet, useColorScheme, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { PaperProvider } from 'react-native-paper';
import { Provider as StoreProvider, useSelector } from 'react-redux';
import { ToastProvider } from './src/components/common/Toast';
import { darkTheme, lightTheme } from './src/config/theme';
import { RuntimeContext, useServices } from './src/hooks/useRuntime';
import { AppNavigator } from './src/navigation/AppNavigator';
import { LaunchGate } from './src/screens/Launch/LaunchGate';
import { RenderErrorBoundary } from './src/screens/Launch/RenderErrorBoundary';

const PAPER_SETTINGS = {
  icon: ({ name, color, size }) => (
    <MaterialDesignIcons aria-hidden name={name} color={color} size={size} />
  ),
};

function ThemedApp() {
  const { systemAppearance } = useServices();
  const systemScheme = useColorScheme();
  const themeSetting = useSelector(state => state.settings.theme);
  const scheme = themeSetting === 'system' ? systemScheme : themeSetting;
  const theme = scheme === 'dark' ? darkTheme : lightTheme;

  useEffect(() => {
    systemAppearance.applyTheme(themeSetting);
  }, [systemAppearance, themeSetting]);

  return (
    <PaperProvider theme={theme} settings={PAPER_SETTINGS}>
      {/* Covers Android's launch screen, which stays behind React. */}
      <View style={[styles.root, { backgroundColor: theme.colors.background }]}>
        <RenderErrorBoundary>
          <LaunchGate>
            <ToastProvider>
              <AppNavigator />
            </ToastProvider>
          </LaunchGate>
        </RenderErrorBoundary>
      </View>
    </PaperProvider>
  );
}

/** The entry point supplies `runtime` and a SafeAreaProvider. */
export function App({ runtime }) {
  return (
    <GestureHandlerRootView style={styles.root}>
      <RuntimeContext value={runtime}>
        <StoreProvider store={runtime.store}>
          <ThemedApp />
        </StoreProvider>
      </RuntimeContext>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({ root: { flex: 1 } });
