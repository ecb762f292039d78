import {useFormikContext} from 'formik';
import type {FC} from 'react';
import {useIntl} from 'react-intl';
import {OptionSheet} from '../../components/OptionSheet';
import type {Take} from '../../domain/rows';
import type {TakeFormValues} from '../../domain/takeForm';
import {useAppSelector} from '../../store/hooks';
import {selectDayGroups} from '../../store/rowSelectors';
import {getDayOption} from '../takes/getDayOption';
import {messages} from './messages';

interface MoveDaySheetProps {
  take: Take;
  onClose: () => void;
}

export const MoveDaySheet: FC<MoveDaySheetProps> = ({take, onClose}) => {
  const {formatMessage} = useIntl();
  const {values, initialValues, setFieldValue} =
    useFormikContext<TakeFormValues>();
  const days = useAppSelector(state => selectDayGroups(state, take.projectId));
  const initialDay = days.byRowId[initialValues.dayId];
  return (
    <OptionSheet
      title={formatMessage(messages.moveToDay)}
      options={days.live.map(({row}) => getDayOption(row)).reverse()}
      selected={days.byRowId[values.dayId]?.row.id ?? values.dayId}
      onSelect={dayId => {
        setFieldValue(
          'dayId',
          initialDay?.ids.includes(dayId) ? initialValues.dayId : dayId,
        );
        onClose();
      }}
      onClose={onClose}
    />
  );
};
