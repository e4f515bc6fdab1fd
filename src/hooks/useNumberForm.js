import { yupResolver } from '@hookform/resolvers/yup';
import { useForm } from 'react-hook-form';
import * as yup from 'yup';
import { mapValues } from '../utils/collections';
import { createNumberSchema, formatInputText } from '../utils/numberRule';
import { useFormatter } from './useFormatter';

/**
 * A form whose `rules` fields are edited as text in the user's units and submitted
 * as numbers in base units. `otherSchemas` validates its remaining fields.
 */
export function useNumberForm({ rules, initialValues, otherSchemas = {} }) {
  const formatter = useFormatter();
  const schema = yup.object({
    ...otherSchemas,
    ...mapValues(rules, (rule, name) =>
      createNumberSchema(rule, formatter, initialValues[name]),
    ),
  });

  return useForm({
    mode: 'onTouched',
    resolver: yupResolver(schema),
    defaultValues: {
      ...mapValues(otherSchemas, (_, name) => initialValues[name]),
      ...mapValues(rules, (rule, name) =>
        formatInputText(initialValues[name], rule, formatter),
      ),
    },
  });
}
