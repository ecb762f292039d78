import type {FC, ReactNode} from 'react';
import {useIntl} from 'react-intl';
import {Screen} from '../../components/Screen';
import {SegmentedControl} from '../../components/SegmentedControl';
import {REPORT_TYPES} from '../../domain/reportOptions';
import type {ReportSelection} from '../../domain/reportOptions';
import {useAppDispatch} from '../../store/hooks';
import {
  selectReportPlan,
  selectReportSelection,
} from '../../store/reportSelectors';
import {changeReportSelection} from '../../store/reportThunks';
import {useVisibleSelector} from '../shell/useVisibleSelector';
import {ChecksBanner} from './ChecksBanner';
import {FileList} from './FileList';
import {FormatChips} from './FormatChips';
import {messages} from './messages';
import {ReportActions} from './ReportActions';
import {ReportFilters} from './ReportFilters';
import {TakeLoader} from './TakeLoader';

interface ReportBuilderProps {
  projectId: string;
  header: ReactNode;
}

export const ReportBuilder: FC<ReportBuilderProps> = ({projectId, header}) => {
  const {formatMessage} = useIntl();
  const dispatch = useAppDispatch();
  const selection = useVisibleSelector(state =>
    selectReportSelection(state, projectId),
  );
  const plan = useVisibleSelector(state => selectReportPlan(state, projectId));
  const changeSelection = (changes: Partial<ReportSelection>): void =>
    dispatch(changeReportSelection(projectId, changes));

  return (
    <Screen
      header={header}
      footer={
        <>
          <ChecksBanner projectId={projectId} />
          <ReportActions projectId={projectId} plan={plan} />
        </>
      }>
      <SegmentedControl
        accessibilityLabel={formatMessage(messages.reportType)}
        segments={REPORT_TYPES.map(value => ({
          value,
          label: formatMessage(messages[value]),
        }))}
        value={selection.type}
        onChange={type => changeSelection({type})}
      />
      <ReportFilters
        projectId={projectId}
        selection={selection}
        onChange={changeSelection}
      />
      <FormatChips type={selection.type} />
      {plan ? (
        <FileList
          projectId={projectId}
          plan={plan}
          onClearFilters={() =>
            changeSelection({
              dayId: null,
              cameraId: null,
              rollId: null,
              isCircledOnly: false,
            })
          }
        />
      ) : (
        <TakeLoader projectId={projectId} />
      )}
    </Screen>
  );
};
