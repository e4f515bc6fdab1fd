import { AppState } from 'react-native';

// iOS reports 'inactive' while the app is still visible, as behind a system prompt.
const isVisible = appState => appState !== 'background';

export const appLifecycle = {
  isForeground: () => isVisible(AppState.currentState),
  subscribe(listener) {
    const subscription = AppState.addEventListener('change', appState =>
      listener(isVisible(appState)),
    );
    return () => subscription.remove();
  },
};
