import { useState } from 'react';
import { ActivityIndicator, Image, StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { ActionButton } from '../../components/common/ActionButton';
import { NoticeBanner } from '../../components/common/NoticeBanner';
import { Caption } from '../../components/common/Typography';
import { HeaderSurface } from '../../components/layout/HeaderSurface';
import { Screen } from '../../components/layout/Screen';
import { ScrollBody } from '../../components/layout/ScreenBody';
import { TopBar } from '../../components/layout/TopBar';
import { TripGate } from '../../components/trips/TripGate';
import { useServices } from '../../hooks/useRuntime';
import { useShareCard } from '../../hooks/useShareCard';
import { CARD_HEIGHT, CARD_WIDTH } from '../../sharing/shareCardImage';
import { getWallTime } from '../../trips/tripTime';

function SharePreview({ trip }) {
  const { colors } = useTheme();
  const { fileSharing } = useServices();
  const { status, value: card, retryTask } = useShareCard(trip);
  const [shareStatus, setShareStatus] = useState('idle');
  const hasShareFailed = shareStatus === 'failed';
  const hasRenderFailed = status === 'failed';

  async function shareImage() {
    setShareStatus('sharing');
    try {
      await fileSharing.shareFile({
        fileName: `kilotrip-${getWallTime(trip.startedAt).format('YYYY-MM-DD-HHmm')}.png`,
        mimeType: 'image/png',
        content: card.pngBase64,
        encoding: 'base64',
      });
      setShareStatus('idle');
    } catch {
      setShareStatus('failed');
    }
  }

  const footer = hasRenderFailed ? (
    <ActionButton icon="refresh" label="Try again" onPress={retryTask} />
  ) : (
    <ActionButton
      icon="share-variant"
      label={hasShareFailed ? 'Try again' : 'Share image'}
      disabled={!card}
      isBusy={shareStatus === 'sharing'}
      onPress={shareImage}
    />
  );

  return (
    <Screen topBar={<TopBar title="Share trip" />} footer={footer}>
      <ScrollBody>
        {(hasRenderFailed || hasShareFailed) && (
          <NoticeBanner
            tone="error"
            icon="alert-circle-outline"
            title={
              hasRenderFailed
                ? "Couldn't make the image."
                : "Couldn't share the image."
            }
            message="Your phone may be low on storage or memory."
          />
        )}
        <View style={styles.stage}>
          <HeaderSurface hasTopCircle hasBottomCircle style={styles.card}>
            {card && (
              <Image
                accessible
                accessibilityLabel={card.description}
                source={{ uri: `data:image/png;base64,${card.pngBase64}` }}
                style={styles.image}
              />
            )}
            {!card && !hasRenderFailed && (
              <ActivityIndicator
                aria-label="Making the image"
                color={colors.onHeader}
              />
            )}
          </HeaderSurface>
          <Caption align="center">
            The card never shows where you drove.
          </Caption>
        </View>
      </ScrollBody>
    </Screen>
  );
}

export function SharePreviewScreen() {
  return <TripGate>{trip => <SharePreview trip={trip} />}</TripGate>;
}

const styles = StyleSheet.create({
  stage: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 20,
  },
  card: {
    width: '100%',
    maxWidth: 420,
    aspectRatio: CARD_WIDTH / CARD_HEIGHT,
    borderRadius: 24,
    justifyContent: 'center',
  },
  image: { flex: 1 },
});
