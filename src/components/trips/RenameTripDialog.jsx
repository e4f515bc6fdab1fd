import { yupResolver } from '@hookform/resolvers/yup';
import { useForm } from 'react-hook-form';
import { useDispatch } from 'react-redux';
import * as yup from 'yup';
import { renameTrip } from '../../store/tripThunks';
import { MAX_TRIP_NAME_LENGTH } from '../../trips/tripRecord';
import { createNameSchema } from '../../utils/nameSchema';
import { FormDialog } from '../forms/FormDialog';
import { TextField } from '../forms/TextField';

const resolver = yupResolver(
  yup.object({ name: createNameSchema(MAX_TRIP_NAME_LENGTH) }),
);

export function RenameTripDialog({ trip, onDismiss }) {
  const dispatch = useDispatch();
  const { control, formState, handleSubmit } = useForm({
    resolver,
    defaultValues: { name: trip.name },
  });
  const submitForm = handleSubmit(({ name }) => {
    dispatch(renameTrip(trip.id, name));
    onDismiss();
  });

  return (
    <FormDialog
      title="Rename trip"
      isDirty={formState.isDirty}
      onSubmit={submitForm}
      onDismiss={onDismiss}
    >
      <TextField
        autoFocus
        selectTextOnFocus
        control={control}
        name="name"
        label="Trip name"
        background="surface"
        onSubmitEditing={submitForm}
      />
    </FormDialog>
  );
}
