import { useSelector } from 'react-redux';
import { useFormatter } from '../../hooks/useFormatter';
import { Card } from '../common/Card';
import { FigureTable } from '../common/FigureTable';
import { createPlainQuantity } from '../../utils/formatter';

export function WeekTotalsCard({ weeks }) {
  const formatter = useFormatter();
  const currentCurrency = useSelector(state => state.settings.currency);
  const buildRow = (label, formatCell) => ({
    label,
    cells: weeks.map(({ totals }) => [formatCell(totals)].flat()),
  });

  function formatCosts({ costs }) {
    const shownCosts =
      costs.length > 0 ? costs : [{ currency: currentCurrency, amount: 0 }];
    return shownCosts.map(({ currency, amount }) =>
      formatter.formatMoney(amount, currency),
    );
  }

  return (
    <Card>
      <FigureTable
        columnTitles={weeks.map(week => week.title)}
        rows={[
          buildRow('Trips', totals =>
            createPlainQuantity(formatter.formatNumber(totals.tripCount)),
          ),
          buildRow('Distance', totals =>
            formatter.formatDistance(totals.distanceM),
          ),
          buildRow('Energy', totals => formatter.formatEnergy(totals.energyWh)),
          buildRow(formatter.units.consumption.label, totals =>
            createPlainQuantity(
              formatter.formatConsumption(totals.whPerKm).value,
            ),
          ),
          buildRow('Cost', formatCosts),
          buildRow('Grid CO₂', totals => formatter.formatCo2(totals.co2G)),
        ]}
      />
    </Card>
  );
}
