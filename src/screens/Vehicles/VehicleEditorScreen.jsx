import { StackActions } from '@react-navigation/native';
import { useState } from 'react';
import { useDispatch, useStore } from 'react-redux';
import { v4 as createUuid } from 'uuid';
import { ActionButton } from '../../components/common/ActionButton';
import { ColumnPair } from '../../components/common/ColumnPair';
import { ConfirmDialog } from '../../components/common/ConfirmDialog';
import { IconAction } from '../../components/common/IconAction';
import { SectionTitle } from '../../components/common/SectionTitle';
import { FormBody } from '../../components/forms/FormBody';
import { NumberField } from '../../components/forms/NumberField';
import { TextField } from '../../components/forms/TextField';
import { UnsavedChangesGuard } from '../../components/forms/UnsavedChangesGuard';
import { Screen } from '../../components/layout/Screen';
import { TopBar } from '../../components/layout/TopBar';
import { BodyTypePicker } from '../../components/vehicles/BodyTypePicker';
import { BODY_TYPES } from '../../config/bodyTypes';
import { useServices } from '../../hooks/useRuntime';
import { useVehicleForm } from '../../hooks/useVehicleForm';
import {
  customVehicleDeleted,
  customVehicleSaved,
  selectVehicleById,
} from '../../store/slices/customVehiclesSlice';
import { createTimestamp } from '../../trips/tripTime';

/** Creates a vehicle, edits `vehicleId`, or with `isCopy` starts a new one from it. */
export function VehicleEditorScreen({ route }) {
  const { vehicleId, isCopy } = route.params ?? {};
  const dispatch = useDispatch();
  const store = useStore();
  const { clock } = useServices();
  const [sourceVehicle] = useState(() =>
    selectVehicleById(store.getState(), vehicleId),
  );
  const editedVehicle = isCopy ? undefined : sourceVehicle;
  // One id for the life of the screen, so that a double tap on Save adds one vehicle.
  const [id] = useState(() => editedVehicle?.id ?? createUuid());
  const [isConfirmingDeletion, setIsConfirmingDeletion] = useState(false);
  const [exitAction, setExitAction] = useState(null);
  const { form, rules, bodyType, changeBodyType } = useVehicleForm(
    isCopy
      ? { ...sourceVehicle, name: `${sourceVehicle.name} copy` }
      : sourceVehicle,
  );

  function saveVehicle(values) {
    const createdAt =
      editedVehicle?.createdAt ?? createTimestamp(clock.getNowMillis());
    dispatch(customVehicleSaved({ ...values, id, kind: 'custom', createdAt }));
    setExitAction(StackActions.popTo('VehicleDetail', { vehicleId: id }));
  }

  function confirmDeletion() {
    setIsConfirmingDeletion(false);
    dispatch(customVehicleDeleted(id));
    setExitAction(StackActions.popToTop());
  }

  // The rules are declared in the order of their fields.
  function getNextKeyProps(name) {
    const fieldNames = ['name', ...Object.keys(rules)];
    const nextName = fieldNames[fieldNames.indexOf(name) + 1];
    return (
      nextName && {
        returnKeyType: 'next',
        submitBehavior: 'submit',
        onSubmitEditing: () => form.setFocus(nextName),
      }
    );
  }

  const renderField = name => (
    <NumberField
      control={form.control}
      name={name}
      rule={rules[name]}
      {...getNextKeyProps(name)}
    />
  );

  return (
    <Screen
      topBar={
        <TopBar title="Custom vehicle">
          {editedVehicle && (
            <IconAction
              icon="trash-can-outline"
              label="Delete"
              onPress={() => setIsConfirmingDeletion(true)}
            />
          )}
        </TopBar>
      }
      footer={
        <ActionButton label="Save" onPress={form.handleSubmit(saveVehicle)} />
      }
    >
      <FormBody>
        <BodyTypePicker value={bodyType} onChange={changeBodyType} />
        <TextField
          control={form.control}
          name="name"
          label="Name"
          {...getNextKeyProps('name')}
        />
        <ColumnPair>
          {renderField('usableBatteryKwh')}
          {renderField('massKg')}
        </ColumnPair>
        <SectionTitle
          title="Fine-tuning"
          subtitle={
            sourceVehicle
              ? 'Change what you know.'
              : `Filled in for a typical ${BODY_TYPES[bodyType].noun}. Change what you know.`
          }
        />
        <ColumnPair>
          {renderField('cd')}
          {renderField('frontalAreaM2')}
        </ColumnPair>
        <ColumnPair>
          {renderField('crr')}
          {renderField('auxKw')}
        </ColumnPair>
        <ColumnPair>
          {renderField('drivetrainEff')}
          {renderField('regenEff')}
        </ColumnPair>
      </FormBody>
      {isConfirmingDeletion && (
        <ConfirmDialog
          title="Delete this vehicle?"
          message={`Trips recorded with ${editedVehicle.name} keep their figures.`}
          confirmLabel="Delete vehicle"
          onConfirm={confirmDeletion}
          onDismiss={() => setIsConfirmingDeletion(false)}
        />
      )}
      <UnsavedChangesGuard
        isDirty={form.formState.isDirty}
        exitAction={exitAction}
      />
    </Screen>
  );
}
