// Must stay first: uuid needs `crypto.getRandomValues`, which Hermes lacks.
import 'react-native-get-random-values';
import { AppRegistry } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { App } from './App';
import { name as appName } from './app.json';
import { createRuntime } from './src/createRuntime';
import { nativeServices } from './src/services/nativeServices';

const runtime = createRuntime(nativeServices);

function Root() {
  return (
    <SafeAreaProvider>
      <App runtime={runtime} />
    </SafeAreaProvider>
  );
}

AppRegistry.registerComponent(appName, () => Root);
