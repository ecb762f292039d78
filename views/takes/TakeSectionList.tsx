import {FlashList} from '@shopify/flash-list';
import type {FlashListRef} from '@shopify/flash-list';
import {useEffect, useRef} from 'react';
import type {FC, ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {CardSlice} from '../../components/CardSlice';
import {findDuplicateTake} from '../../domain/takeIndex';
import {spacing} from '../../helpers/metrics';
import {selectCameraGroups, selectTakesByDay} from '../../store/rowSelectors';
import {useVisibleSelector} from '../shell/useVisibleSelector';
import {TakeRow} from '../take-list/TakeRow';
import type {TakeFilter, TakeListItem} from './listItems';
import {SectionHeader} from './SectionHeader';

const getItemKey = ({key}: TakeListItem): string => key;
const getItemType = ({type}: TakeListItem): string => type;

/** Otherwise FlashList follows the first visible row when the filter changes. */
const UNANCHORED = {disabled: true};

interface TakeSectionListProps {
  projectId: string;
  items: TakeListItem[];
  headerIndexes: number[];
  /** The list returns to its top when this changes. */
  filter: TakeFilter;
}

export const TakeSectionList: FC<TakeSectionListProps> = ({
  projectId,
  items,
  headerIndexes,
  filter,
}) => {
  const takesByDay = useVisibleSelector(state =>
    selectTakesByDay(state, projectId),
  );
  const cameras = useVisibleSelector(state =>
    selectCameraGroups(state, projectId),
  );
  const listRef = useRef<FlashListRef<TakeListItem>>(null);
  useEffect(() => {
    listRef.current?.scrollToOffset({offset: 0, animated: false});
  }, [filter]);

  const renderItem = ({item}: {item: TakeListItem}): ReactElement =>
    item.type === 'header' ? (
      <SectionHeader section={item.section} clipCount={item.clipCount} />
    ) : (
      <CardSlice isFirst={item.isFirst} isLast={item.isLast}>
        <TakeRow
          projectId={projectId}
          take={item.take}
          isRepeated={
            findDuplicateTake(takesByDay, cameras, item.take) !== undefined
          }
          isFirst={item.isFirst}
        />
      </CardSlice>
    );

  return (
    <FlashList
      ref={listRef}
      data={items}
      stickyHeaderIndices={headerIndexes}
      keyExtractor={getItemKey}
      getItemType={getItemType}
      renderItem={renderItem}
      maintainVisibleContentPosition={UNANCHORED}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
    />
  );
};

const styles = StyleSheet.create({content: {paddingBottom: spacing.lg}});
