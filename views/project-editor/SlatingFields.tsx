import {useFormikContext} from 'formik';
import type {FC} from 'react';
import {useIntl} from 'react-intl';
import {Banner} from '../../components/Banner';
import {SegmentedField} from '../../components/forms/SegmentedField';
import {ListCard} from '../../components/ListCard';
import {SwitchRow} from '../../components/SwitchRow';
import type {ProjectFields} from '../../domain/projects';
import {SLATING_STYLES} from '../../domain/rows';
import {useAppSelector} from '../../store/hooks';
import {selectTakeLoadProgress} from '../../store/rowSelectors';
import {messages} from './messages';

interface SlatingFieldsProps {
  projectId: string;
  isReadOnly: boolean;
}

export const SlatingFields: FC<SlatingFieldsProps> = ({
  projectId,
  isReadOnly,
}) => {
  const {formatMessage} = useIntl();
  const {values, initialValues, setFieldValue} =
    useFormikContext<ProjectFields>();
  const hasTakes = useAppSelector(
    state => selectTakeLoadProgress(state, projectId).totalCount > 0,
  );
  const {slatingStyle, episodic} = values;
  const hasChanged =
    slatingStyle !== initialValues.slatingStyle ||
    episodic !== initialValues.episodic;

  return (
    <>
      <SegmentedField
        name="slatingStyle"
        label={formatMessage(messages.slatingStyle)}
        hint={formatMessage(messages[`${slatingStyle}Hint`])}
        segments={SLATING_STYLES.map(value => ({
          value,
          label: formatMessage(messages[value]),
        }))}
        isDisabled={isReadOnly}
      />
      <ListCard>
        <SwitchRow
          title={formatMessage(messages.episodic)}
          subtitle={formatMessage(messages[`${slatingStyle}EpisodicHint`])}
          isOn={episodic}
          isDisabled={isReadOnly}
          onChange={isOn => setFieldValue('episodic', isOn)}
        />
      </ListCard>
      {hasTakes && hasChanged && (
        <Banner message={formatMessage(messages.slatesKept)} />
      )}
    </>
  );
};
