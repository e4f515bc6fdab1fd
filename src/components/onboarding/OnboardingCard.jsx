import { ScrollView, StyleSheet, View } from 'react-native';
import { SCREEN_PADDING } from '../../config/theme';
import { Typography } from '../common/Typography';
import { Hero } from '../layout/ScreenBody';

export function OnboardingCard({
  width,
  artworkHeight,
  isCurrent,
  title,
  message,
  children,
}) {
  return (
    <ScrollView aria-hidden={!isCurrent} style={{ width }}>
      <Hero
        style={[styles.hero, { minHeight: artworkHeight + SCREEN_PADDING }]}
      >
        {children}
      </Hero>
      <View style={styles.text}>
        <Typography role="heading" variant="title" align="center">
          {title}
        </Typography>
        <Typography color="onSurfaceVariant" align="center">
          {message}
        </Typography>
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  hero: { justifyContent: 'center' },
  text: { paddingHorizontal: 28, paddingTop: 10, gap: 8 },
});
