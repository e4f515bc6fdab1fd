import { StatusBar, StyleSheet } from 'react-native';
import { Typography } from '../../components/common/Typography';
import { BrandMark } from '../../components/layout/BrandMark';
import { HeaderSurface } from '../../components/layout/HeaderSurface';

export function LaunchScreen() {
  return (
    <HeaderSurface style={styles.screen}>
      <StatusBar barStyle="light-content" />
      <BrandMark size={128} />
      <Typography
        variant="title"
        aria-label="Kilotrip is opening"
        style={styles.name}
      >
        Kilotrip
      </Typography>
    </HeaderSurface>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  // The mark stays centred, where the native launch screen draws it.
  name: { position: 'absolute', top: '50%', marginTop: 72 },
});
