import isEqual from 'lodash/isEqual';

/**
 * The entries of `values` that differ from `initialValues`. Saving only these
 * keeps a newer change to another field, such as one from another device.
 */
export const getChangedValues = <Values extends object>(
  values: Values,
  initialValues: NoInfer<Values>,
): Partial<Values> => {
  const changedValues: Partial<Values> = {};
  for (const key in values) {
    if (!isEqual(values[key], initialValues[key])) {
      changedValues[key] = values[key];
    }
  }
  return changedValues;
};
