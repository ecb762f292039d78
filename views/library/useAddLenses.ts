import {useIntl} from 'react-intl';
import type {LensValues} from '../../domain/library';
import {useAppDispatch} from '../../store/hooks';
import {addLenses} from '../../store/libraryThunks';
import {messages} from './messages';
import {useAdditionNotice} from './useAdditionNotice';

export const useAddLenses = (
  projectId: string,
): ((lenses: LensValues[]) => Promise<void>) => {
  const {formatMessage} = useIntl();
  const dispatch = useAppDispatch();
  const showAddition = useAdditionNotice(projectId);
  return async lenses => {
    const {addedRows} = await dispatch(addLenses(projectId, lenses));
    const count = addedRows.length;
    showAddition(formatMessage(messages.lensesAdded, {count}), addedRows);
  };
};
