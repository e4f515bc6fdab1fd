import { useSelector } from 'react-redux';
import { useFormatter } from '../../hooks/useFormatter';
import { computeYearlySavings } from '../../simulation/yearlySavings';
import { selectSavingsOptions } from '../../store/slices/settingsSlice';
import { Card } from '../common/Card';
import { FigureTable } from '../common/FigureTable';
import { CardTitle } from '../common/SectionTitle';
import { describeSavings } from './suitabilityLabels';

export function YearlySavingsCard({ assessment }) {
  const formatter = useFormatter();
  const savingsOptions = useSelector(selectSavingsOptions);
  const yearlyFigures =
    savingsOptions && computeYearlySavings(assessment, savingsOptions);
  if (!yearlyFigures) {
    return null;
  }

  const { currency } = savingsOptions;
  const columns = [yearlyFigures.electric, yearlyFigures.fuel];
  return (
    <Card>
      <CardTitle
        title={describeSavings(yearlyFigures.savings.cost, currency, formatter)}
        subtitle="Electricity against fuel, and grid against exhaust"
      />
      <FigureTable
        columnTitles={['This EV', 'Your car']}
        rows={[
          {
            label: 'Cost a year',
            cells: columns.map(({ cost }) => [
              formatter.formatWholeMoney(cost, currency),
            ]),
          },
          {
            label: 'CO₂ a year',
            cells: columns.map(({ co2G }) => [
              formatter.formatMass(co2G / 1000),
            ]),
          },
        ]}
      />
    </Card>
  );
}
