import * as yup from 'yup';

export function createNameSchema(maxLength) {
  return yup
    .string()
    .trim()
    .required('Enter a name')
    .max(maxLength, `Use at most ${maxLength} characters`);
}
