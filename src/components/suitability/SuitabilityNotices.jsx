import { useFormatter } from '../../hooks/useFormatter';
import { countFittingVehicles } from '../../simulation/suitability';
import { NoticeBanner } from '../common/NoticeBanner';

const MIN_RELIABLE_DAY_COUNT = 5;

export function SuitabilityNotices({ result }) {
  const { formatCount } = useFormatter();
  return (
    <>
      {countFittingVehicles(result.assessments) === 0 && (
        <NoticeBanner
          icon="ev-station"
          title="No vehicle covers every day."
          message="Those that come closest are listed first."
        />
      )}
      {result.unreadableTripCount > 0 && (
        <NoticeBanner
          icon="database-alert-outline"
          title={`${formatCount(result.unreadableTripCount, 'trip')} couldn't be read.`}
          message="Some days may be harder than shown."
        />
      )}
      {result.dayCount < MIN_RELIABLE_DAY_COUNT && (
        <NoticeBanner
          tone="primary"
          icon="information-outline"
          title={`Based on only ${formatCount(result.dayCount, 'day')}.`}
          message="Record a typical week and your longest drive for a firmer answer."
        />
      )}
    </>
  );
}
