import { useFormatter } from '../../hooks/useFormatter';
import { computeClimateLoadW } from '../../simulation/climateLoad';
import { ListRow, RowGroup } from '../common/ListRow';

export function ClimateSummary({ climate, onPress }) {
  const formatter = useFormatter();
  const loadW = computeClimateLoadW(climate);
  const details = [
    `Heating ${climate.heating ? 'on' : 'off'}`,
    `AC ${climate.ac ? 'on' : 'off'}`,
    loadW > 0 && `adds ${formatter.formatPower(loadW).text}`,
  ];
  return (
    <RowGroup>
      <ListRow
        icon="thermometer"
        title={`${formatter.formatTemperature(climate.outsideC).text} outside`}
        subtitle={details.filter(Boolean).join(' · ')}
        onPress={onPress}
      />
    </RowGroup>
  );
}
