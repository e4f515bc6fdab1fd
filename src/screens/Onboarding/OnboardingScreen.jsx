import { useRef, useState } from 'react';
import { ScrollView } from 'react-native';
import { useDispatch } from 'react-redux';
import { ActionButton } from '../../components/common/ActionButton';
import { Screen } from '../../components/layout/Screen';
import { BrandBar } from '../../components/layout/TopBar';
import {
  ComparisonArtwork,
  DashboardArtwork,
  LocationArtwork,
} from '../../components/onboarding/OnboardingArtwork';
import { OnboardingCard } from '../../components/onboarding/OnboardingCard';
import { PageDots } from '../../components/onboarding/PageDots';
import referenceVehicles from '../../data/referenceVehicles.json';
import { useLayoutSize } from '../../hooks/useLayoutSize';
import { createDriveScreenParams } from '../../navigation/nestedRoutes';
import { requestLocationAccess } from '../../store/slices/locationAccessSlice';
import { settingsChanged } from '../../store/slices/settingsSlice';

const CARD_COUNT = 3;
const TEXT_HEIGHT = 186;
const MIN_ARTWORK_HEIGHT = 186;

export function OnboardingScreen({ navigation }) {
  const dispatch = useDispatch();
  const pagerRef = useRef(null);
  const [{ width, height }, handleLayout] = useLayoutSize();
  const [cardIndex, setCardIndex] = useState(0);
  const artworkHeight = Math.max(height - TEXT_HEIGHT, MIN_ARTWORK_HEIGHT);
  const cardProps = { width, artworkHeight };

  function finishOnboarding(tabParams) {
    dispatch(settingsChanged({ onboarded: true }));
    navigation.replace('Tabs', tabParams);
  }

  async function allowLocation() {
    await dispatch(requestLocationAccess());
    finishOnboarding();
  }

  function showNextCard() {
    pagerRef.current.scrollTo({ x: (cardIndex + 1) * width });
  }

  return (
    <Screen
      hasHero
      topBar={
        <BrandBar>
          <ActionButton
            isCompact
            variant="text"
            label="Skip"
            onPress={finishOnboarding}
          />
        </BrandBar>
      }
      footer={
        <>
          <ActionButton
            variant="accent"
            icon="play"
            label="Try demo"
            onPress={() =>
              finishOnboarding(createDriveScreenParams('DemoRide'))
            }
          />
          {cardIndex < CARD_COUNT - 1 ? (
            <ActionButton variant="tonal" label="Next" onPress={showNextCard} />
          ) : (
            <ActionButton
              icon="crosshairs-gps"
              label="Allow location"
              onPress={allowLocation}
            />
          )}
        </>
      }
    >
      <ScrollView
        ref={pagerRef}
        horizontal
        pagingEnabled
        aria-label="Introduction"
        showsHorizontalScrollIndicator={false}
        scrollEventThrottle={16}
        onLayout={handleLayout}
        onScroll={({ nativeEvent }) =>
          setCardIndex(Math.round(nativeEvent.contentOffset.x / width))
        }
      >
        <OnboardingCard
          {...cardProps}
          isCurrent={cardIndex === 0}
          title="Test-drive an EV in the car you have"
          message={`See the energy, cost and range ${referenceVehicles.length} electric models would have on your own roads.`}
        >
          <DashboardArtwork height={artworkHeight} />
        </OnboardingCard>
        <OnboardingCard
          {...cardProps}
          isCurrent={cardIndex === 1}
          title="Drive once, compare every model"
          message="Replay any trip in each car, in winter too, and find the ones that fit your driving."
        >
          <ComparisonArtwork height={artworkHeight} />
        </OnboardingCard>
        <OnboardingCard
          {...cardProps}
          isCurrent={cardIndex === 2}
          title="Your location gives speed and hills"
          message="Kilotrip uses it only while you record a trip. Your trips stay on this phone."
        >
          <LocationArtwork height={artworkHeight} />
        </OnboardingCard>
      </ScrollView>
      <PageDots count={CARD_COUNT} currentIndex={cardIndex} />
    </Screen>
  );
}
