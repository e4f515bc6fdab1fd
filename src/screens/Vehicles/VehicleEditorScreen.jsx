import { StackActions } from '@react-navigation/native';
import { useState } from 'react';
import { useDispatch, useStore } from 'react-redux';
import { v4 as createUuid } from 'uuid';
import { ActionButton } from '../../components/common/ActionButton';
import { ColumnPair } from '../../components/common/ColumnPair';
import { ConfirmDialog } from '../../components/common/ConfirmDialog';
import { IconAction } from '../../components/common/IconAction';
import { SectionTitle } from '../../components/common/SectionTitle';
import { NumberField } from '../../components/forms/NumberField';
import { TextField } from '../../components/forms/TextField';
import { UnsavedChangesGuard } from '../../components/forms/UnsavedChangesGuard';
import { Screen } from '../../components/layout/Screen';
import { ScrollBody } from '../../components/layout/ScreenBody';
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

  const renderField = name => (
    <NumberField control={form.control} name={name} rule={rules[name]} />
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
      <ScrollBody>
        <BodyTypePicker value={bodyType} onChange={changeBodyType} />
        <TextField control={form.control} name="name" label="Name" />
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
      </ScrollBody>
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
