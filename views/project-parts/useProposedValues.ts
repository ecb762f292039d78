import type {FormikContextType} from 'formik';
import isEqual from 'lodash/isEqual';
import pickBy from 'lodash/pickBy';
import {useEffect, useEffectEvent, useRef} from 'react';

/**
 * Keeps a new row's form in step with its proposal. When `basis` (the chosen
 * camera or unit) changes, each field that the user has not edited is proposed
 * again. `proposal` is `null` for an existing row.
 */
export const useProposedValues = <Values extends object>(
  formik: FormikContextType<Values>,
  basis: string,
  proposal: Partial<Values> | null,
): void => {
  const previousProposal = useRef(proposal);
  const applyProposal = useEffectEvent(() => {
    const previous = previousProposal.current;
    previousProposal.current = proposal;
    if (proposal && previous && !isEqual(proposal, previous)) {
      const editedValues = pickBy(
        formik.values,
        (value, name) => !isEqual(value, Reflect.get(previous, name)),
      );
      formik.setValues({...formik.values, ...proposal, ...editedValues});
    }
  });
  useEffect(() => applyProposal(), [basis]);
};
