import { useNavigation } from '@react-navigation/native';
import { useSelector } from 'react-redux';
import { useFormatter } from '../../hooks/useFormatter';
import { selectSavingsOptions } from '../../store/slices/settingsSlice';
import { ListRow, RowGroup } from '../common/ListRow';

const INVITATION = {
  title: 'What would you save?',
  subtitle: 'Enter your current car to see yearly cost and CO₂',
};

function describeCurrentCar({ fuelType, yearlyDistanceKm }, formatter) {
  return {
    title: `Compared with your ${fuelType} car`,
    subtitle: `${formatter.formatRange(yearlyDistanceKm).text} a year in your trips' own weather, charging losses included`,
  };
}

/** Invites the user to describe their car, or states what the savings rest on. */
export function CurrentCarRow() {
  const navigation = useNavigation();
  const formatter = useFormatter();
  const savingsOptions = useSelector(selectSavingsOptions);
  const texts = savingsOptions
    ? describeCurrentCar(savingsOptions.currentCar, formatter)
    : INVITATION;
  return (
    <RowGroup>
      <ListRow
        icon="gas-station"
        {...texts}
        onPress={() => navigation.navigate('CurrentCar')}
      />
    </RowGroup>
  );
}
