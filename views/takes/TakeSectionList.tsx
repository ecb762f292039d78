import {FlashList} from '@shopify/flash-list';
import type {FlashListRef} from '@shopify/flash-list';
import {useEffect, useMemo, useRef, useState} from 'react';
import type {FC, ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {CardSlice} from '../../components/CardSlice';
import {findDuplicateTake} from '../../domain/takeIndex';
import {spacing} from '../../helpers/metrics';
import {useAppSelector} from '../../store/hooks';
import {
  selectCameraGroups,
  selectRollGroups,
  selectTakesByDay,
} from '../../store/rowSelectors';
import {useVisibleSelector} from '../shell/useVisibleSelector';
import {TakeRow} from '../take-list/TakeRow';
import {buildTakeList} from './listItems';
import type {TakeListItem} from './listItems';
import {SectionHeader} from './SectionHeader';
import type {TakeMatches} from './takeSearch';

const getItemKey = ({key}: TakeListItem): string => key;
const getItemType = ({type}: TakeListItem): string => type;

/** Otherwise FlashList follows the first visible row when the filter changes. */
const UNANCHORED = {disabled: true};

/** FlashList lays out every item that it is given, so it is given a page at a time. */
const PAGE_ITEM_COUNT = 200;

interface TakeSectionListProps {
  projectId: string;
  matches: TakeMatches;
}

/** Returns to its top when the filter of `matches` changes. */
export const TakeSectionList: FC<TakeSectionListProps> = ({
  projectId,
  matches,
}) => {
  const {filter} = matches;
  const rolls = useAppSelector(state => selectRollGroups(state, projectId));
  const cameras = useAppSelector(state => selectCameraGroups(state, projectId));
  const takesByDay = useVisibleSelector(state =>
    selectTakesByDay(state, projectId),
  );
  const [paging, setPaging] = useState({filter, itemCount: PAGE_ITEM_COUNT});
  const minItemCount =
    paging.filter === filter ? paging.itemCount : PAGE_ITEM_COUNT;
  const {items, headerIndexes} = useMemo(
    () => buildTakeList(matches.days, minItemCount, rolls),
    [matches.days, minItemCount, rolls],
  );
  const showNextPage = (): void =>
    setPaging({filter, itemCount: items.length + PAGE_ITEM_COUNT});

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
      onEndReached={showNextPage}
      onEndReachedThreshold={4}
      maintainVisibleContentPosition={UNANCHORED}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
    />
  );
};

const styles = StyleSheet.create({content: {paddingBottom: spacing.lg}});
