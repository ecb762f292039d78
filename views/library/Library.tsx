import Plus from 'lucide-react-native/icons/plus';
import {useState} from 'react';
import type {FC} from 'react';
import {useIntl} from 'react-intl';
import {Button} from '../../components/Button';
import {Screen} from '../../components/Screen';
import {SegmentedControl} from '../../components/SegmentedControl';
import {LIBRARY_TABLES} from '../../domain/library';
import type {LibraryTable} from '../../domain/library';
import type {RouteParams} from '../../services/RouteParams';
import {useAppSelector} from '../../store/hooks';
import {
  selectCanWrite,
  selectLiveRows,
  selectProject,
} from '../../store/rowSelectors';
import {MissingProject} from '../project-parts/MissingProject';
import {ReadOnlyBanner} from '../project-parts/ReadOnlyBanner';
import {useTopBar} from '../shell/useTopBar';
import {EmptyTable} from './EmptyTable';
import {LensGroupList} from './LensGroupList';
import type {LibrarySheet} from './LibrarySheet';
import {LibrarySheets} from './LibrarySheets';
import {messages} from './messages';
import {NamedRowList} from './NamedRowList';

export const Library: FC<RouteParams['Library']> = ({projectId}) => {
  const {formatMessage} = useIntl();
  const [table, setTable] = useState<LibraryTable>('lenses');
  const [sheet, setSheet] = useState<LibrarySheet | null>(null);
  const project = useAppSelector(state => selectProject(state, projectId));
  const canWrite = useAppSelector(state => selectCanWrite(state, projectId));
  const isEmpty = useAppSelector(
    state => selectLiveRows(state, projectId, table).length === 0,
  );
  const openCopySheet = (): void => setSheet({type: 'copy'});
  useTopBar({
    action: canWrite
      ? {label: formatMessage(messages.copyAction), onPress: openCopySheet}
      : null,
  });

  if (!project) {
    return <MissingProject />;
  }

  const isLenses = table === 'lenses';
  const onRowPress = canWrite
    ? (rowId: string) => setSheet({type: 'entry', table, rowId})
    : undefined;
  const list = isLenses ? (
    <LensGroupList projectId={projectId} onLensPress={onRowPress} />
  ) : (
    <NamedRowList projectId={projectId} table={table} onRowPress={onRowPress} />
  );

  return (
    <>
      <Screen
        isScrollable={isEmpty || !isLenses}
        header={
          <>
            <SegmentedControl
              accessibilityLabel={formatMessage(messages.segments)}
              segments={LIBRARY_TABLES.map(value => ({
                value,
                label: formatMessage(messages[value]),
              }))}
              value={table}
              onChange={setTable}
            />
            {!canWrite && <ReadOnlyBanner />}
          </>
        }
        footer={
          canWrite && (
            <Button
              label={formatMessage(
                isLenses ? messages.addLenses : messages[`${table}Add`],
              )}
              icon={Plus}
              onPress={() =>
                setSheet(
                  isLenses
                    ? {type: 'addLenses'}
                    : {type: 'entry', table, rowId: null},
                )
              }
            />
          )
        }>
        {isEmpty ? (
          <EmptyTable
            table={table}
            onCopyPress={canWrite ? openCopySheet : undefined}
          />
        ) : (
          list
        )}
      </Screen>
      {sheet && canWrite && (
        <LibrarySheets
          projectId={projectId}
          sheet={sheet}
          onChange={setSheet}
        />
      )}
    </>
  );
};
