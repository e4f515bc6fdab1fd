import { ActionButton } from '../common/ActionButton';
import { EmptyState } from '../common/EmptyState';
import { ScrollBody } from '../layout/ScreenBody';
import { VehiclePanel } from '../vehicles/VehicleArtwork';

export function NoDrivingDays({ hasUnreadableTrips, onChangePeriod, onRetry }) {
  return (
    <ScrollBody>
      {hasUnreadableTrips ? (
        <EmptyState
          icon="database-alert-outline"
          title="Couldn't replay these trips"
          message="Their recorded points could not be read. Their totals are not affected."
        >
          <ActionButton label="Try again" onPress={onRetry} />
        </EmptyState>
      ) : (
        <EmptyState
          artwork={<VehiclePanel bodyType="suv" />}
          title="No trips in this period"
          message="Record or import a few days of driving, and Kilotrip shows which vehicles cover them."
        >
          <ActionButton label="Change period" onPress={onChangePeriod} />
        </EmptyState>
      )}
    </ScrollBody>
  );
}
