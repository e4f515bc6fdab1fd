import { View } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';
import { Caption, Typography } from '../common/Typography';
import { Hero } from '../layout/ScreenBody';
import { VehicleArtwork } from './VehicleArtwork';

const SHORT_SCREEN_HEIGHT = 700;

/** The navy header that presents one vehicle above `children`. */
export function VehicleHero({ vehicle, caption, children }) {
  const isShortScreen = useSafeAreaFrame().height < SHORT_SCREEN_HEIGHT;
  return (
    <Hero>
      <View>
        <Caption>{caption}</Caption>
        <Typography role="heading" variant="title">
          {vehicle.name}
        </Typography>
      </View>
      <VehicleArtwork
        bodyType={vehicle.bodyType}
        width={isShortScreen ? 210 : 300}
      />
      {children}
    </Hero>
  );
}
