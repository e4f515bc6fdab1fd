import { useFormatter } from '../../hooks/useFormatter';
import { CLIMATE_PRESETS } from '../../simulation/climateLoad';
import { getTypicalResult } from '../../trips/typicalRange';
import { Card } from '../common/Card';
import { FigureTable } from '../common/FigureTable';
import { CardTitle } from '../common/SectionTitle';

const PROFILE_LABELS = { city: 'City', mixed: 'Mixed', highway: 'Highway' };
const { mild, winter } = CLIMATE_PRESETS;

export function RangeTableCard({ vehicle }) {
  const { formatRange, formatTemperature } = useFormatter();
  return (
    <Card>
      <CardTitle title="Estimated range" />
      <FigureTable
        columnTitles={[
          `Mild, ${formatTemperature(mild.outsideC).text}`,
          `Winter, ${formatTemperature(winter.outsideC).text}`,
        ]}
        rows={Object.entries(PROFILE_LABELS).map(([profileName, label]) => ({
          label,
          cells: [mild, winter].map(climate => [
            formatRange(
              getTypicalResult(vehicle, climate, profileName).fullRangeKm,
            ),
          ]),
        }))}
      />
    </Card>
  );
}
