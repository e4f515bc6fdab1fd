import { ComparisonScreen } from '../../screens/Trips/ComparisonScreen';
import { SharePreviewScreen } from '../../screens/Trips/SharePreviewScreen';
import { TripResultScreen } from '../../screens/Trips/TripResultScreen';
import { Stack } from './Stack';

/** The screens of one trip, shared by the Drive and History stacks. */
export const tripScreens = (
  <Stack.Group>
    <Stack.Screen name="TripResult" component={TripResultScreen} />
    <Stack.Screen name="Comparison" component={ComparisonScreen} />
    <Stack.Screen name="SharePreview" component={SharePreviewScreen} />
  </Stack.Group>
);
