import sum from 'lodash/sum';
import {useState} from 'react';
import type {FC} from 'react';
import {useIntl} from 'react-intl';
import {StyleSheet} from 'react-native';
import {AppText} from '../../components/AppText';
import {ListCard} from '../../components/ListCard';
import {ListRow} from '../../components/ListRow';
import {Sheet} from '../../components/Sheet';
import type {Project} from '../../domain/rows';
import {useAppStore} from '../../store/hooks';
import {selectLibraryCounts} from '../../store/librarySelectors';
import {copyLibrary} from '../../store/libraryThunks';
import {selectProjects} from '../../store/rowSelectors';
import {useBusyAction} from '../shell/useBusyAction';
import {useNotice} from '../shell/useNotice';
import {messages} from './messages';
import {useAdditionNotice} from './useAdditionNotice';

interface CopyLibrarySheetProps {
  projectId: string;
  onClose: () => void;
}

export const CopyLibrarySheet: FC<CopyLibrarySheetProps> = ({
  projectId,
  onClose,
}) => {
  const {formatMessage} = useIntl();
  const {dispatch, getState} = useAppStore();
  const {showSuccess} = useNotice();
  const showAddition = useAdditionNotice(projectId);
  const [isBusy, runAction] = useBusyAction();
  const [sources] = useState(() =>
    selectProjects(getState())
      .filter(({id}) => id !== projectId)
      .map(project => ({
        project,
        counts: selectLibraryCounts(getState(), project.id),
      }))
      .filter(({counts}) => sum(Object.values(counts)) > 0),
  );

  const copyFrom = async ({id, name}: Project): Promise<void> => {
    const {addedRows} = await dispatch(copyLibrary(projectId, id));
    const values = {count: addedRows.length, project: name};
    onClose();
    if (addedRows.length === 0) {
      showSuccess(formatMessage(messages.nothingCopied, values));
    } else {
      showAddition(formatMessage(messages.copied, values), addedRows);
    }
  };

  return (
    <Sheet title={formatMessage(messages.copyLibrary)} onClose={onClose}>
      <AppText color="textSecondary">
        {formatMessage(
          sources.length > 0
            ? messages.copyExplanation
            : messages.copyNoSources,
        )}
      </AppText>
      <ListCard style={styles.list}>
        {sources.map(({project, counts}) => (
          <ListRow
            key={project.id}
            title={project.name}
            subtitle={formatMessage(messages.copySummary, counts)}
            isDisabled={isBusy}
            onPress={() => runAction(() => copyFrom(project))}
          />
        ))}
      </ListCard>
    </Sheet>
  );
};

const styles = StyleSheet.create({list: {paddingHorizontal: 0}});
