import { useEffect, useState } from 'react';
import { useController } from 'react-hook-form';
import * as yup from 'yup';
import { BODY_TYPES } from '../config/bodyTypes';
import { getVehicleRules } from '../config/inputRules';
import { createNameSchema } from '../utils/nameSchema';
import { formatInputText } from '../utils/numberRule';
import { useFormatter } from './useFormatter';
import { useNumberForm } from './useNumberForm';

const MAX_VEHICLE_NAME_LENGTH = 40;
const TEXT_SCHEMAS = {
  name: createNameSchema(MAX_VEHICLE_NAME_LENGTH),
  bodyType: yup.string(),
};
const NEW_VEHICLE = { name: '', bodyType: 'car', ...BODY_TYPES.car.defaults };

/** The Custom Vehicle form, starting from `sourceVehicle` or from a typical car. */
export function useVehicleForm(sourceVehicle) {
  const formatter = useFormatter();
  const rules = getVehicleRules(formatter.units);
  const form = useNumberForm({
    rules,
    otherSchemas: TEXT_SCHEMAS,
    initialValues: sourceVehicle ?? NEW_VEHICLE,
  });
  const { control, setValue, watch } = form;
  const { field: bodyTypeField } = useController({ control, name: 'bodyType' });
  // The figures of an existing vehicle count as the user's own.
  const [editedFieldNames] = useState(
    () => new Set(sourceVehicle ? Object.keys(rules) : []),
  );

  useEffect(() => {
    // `type` is 'change' for typing, and undefined for `setValue`.
    const subscription = watch(
      (_, { name, type }) => type === 'change' && editedFieldNames.add(name),
    );
    return () => subscription.unsubscribe();
  }, [editedFieldNames, watch]);

  /** Fills the fields that the user has not edited with the body type's defaults. */
  function changeBodyType(bodyType) {
    bodyTypeField.onChange(bodyType);
    Object.entries(BODY_TYPES[bodyType].defaults)
      .filter(([name]) => !editedFieldNames.has(name))
      .forEach(([name, value]) =>
        setValue(name, formatInputText(value, rules[name], formatter)),
      );
  }

  return { form, rules, bodyType: bodyTypeField.value, changeBodyType };
}
