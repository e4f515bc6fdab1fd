import { CommonActions } from '@react-navigation/native';
import { useState } from 'react';
import { useController } from 'react-hook-form';
import { useDispatch, useSelector } from 'react-redux';
import * as yup from 'yup';
import { ActionButton } from '../../components/common/ActionButton';
import { SegmentedControl } from '../../components/common/SegmentedControl';
import { Caption, Typography } from '../../components/common/Typography';
import { FormBody } from '../../components/forms/FormBody';
import { NumberField } from '../../components/forms/NumberField';
import { UnsavedChangesGuard } from '../../components/forms/UnsavedChangesGuard';
import { Screen } from '../../components/layout/Screen';
import { TopBar } from '../../components/layout/TopBar';
import { getCurrentCarRules } from '../../config/inputRules';
import { useFormatter } from '../../hooks/useFormatter';
import { useNumberForm } from '../../hooks/useNumberForm';
import { CHARGING_EFFICIENCY } from '../../simulation/yearlySavings';
import {
  selectSettings,
  settingsChanged,
} from '../../store/slices/settingsSlice';

const FUEL_OPTIONS = { petrol: 'Petrol (gasoline)', diesel: 'Diesel' };
const EMPTY_CAR = {
  fuelType: 'petrol',
  litresPer100Km: null,
  yearlyDistanceKm: null,
};

export function CurrentCarScreen() {
  const dispatch = useDispatch();
  const formatter = useFormatter();
  const { currentCar, currency, pricePerKwh } = useSelector(selectSettings);
  const [exitAction, setExitAction] = useState(null);
  const rules = getCurrentCarRules(formatter.units, currency);
  const { control, formState, handleSubmit } = useNumberForm({
    rules,
    otherSchemas: { fuelType: yup.string() },
    // A fuel price in another currency must be entered again.
    initialValues: {
      ...EMPTY_CAR,
      ...currentCar,
      pricePerLitre:
        currentCar?.currency === currency ? currentCar.pricePerLitre : null,
    },
  });
  const { field: fuelField } = useController({ control, name: 'fuelType' });

  function saveCurrentCar(car) {
    dispatch(settingsChanged({ currentCar: car }));
    setExitAction(CommonActions.goBack());
  }

  return (
    <Screen
      topBar={<TopBar title="Your current car" />}
      footer={
        <ActionButton
          label="Save"
          onPress={handleSubmit(values =>
            saveCurrentCar({ ...values, currency }),
          )}
        />
      }
    >
      <FormBody>
        <Typography color="onSurfaceVariant">
          Kilotrip compares a year of fuel with a year of charging, for driving
          like yours.
        </Typography>
        <SegmentedControl
          label="Fuel"
          options={FUEL_OPTIONS}
          value={fuelField.value}
          onChange={fuelField.onChange}
        />
        {Object.entries(rules).map(([name, rule]) => (
          <NumberField
            key={name}
            control={control}
            name={name}
            rule={rule}
            label={`${rule.label} (${rule.unit.label})`}
            aria-label={rule.label}
            right={null}
          />
        ))}
        <Caption>
          Charging costs {formatter.formatTariff(pricePerKwh, currency).text}{' '}
          per kWh, your price in Settings, and{' '}
          {formatter.formatPercent((1 - CHARGING_EFFICIENCY) * 100, 1).text} of
          that energy is lost before it reaches the battery. Purchase price, tax
          and upkeep are not counted.
        </Caption>
        {currentCar && (
          <ActionButton
            isCompact
            variant="text"
            label="Remove my car"
            onPress={() => saveCurrentCar(null)}
          />
        )}
      </FormBody>
      <UnsavedChangesGuard
        isDirty={formState.isDirty}
        exitAction={exitAction}
      />
    </Screen>
  );
}
