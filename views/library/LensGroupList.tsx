import {FlashList} from '@shopify/flash-list';
import SearchX from 'lucide-react-native/icons/search-x';
import {useMemo, useState} from 'react';
import type {FC} from 'react';
import {useIntl} from 'react-intl';
import {StyleSheet, View} from 'react-native';
import {AppText} from '../../components/AppText';
import {EmptyState} from '../../components/EmptyState';
import {SearchInput} from '../../components/SearchInput';
import {groupLensesByFocalLength} from '../../domain/library';
import {MAX_UNSEARCHED_LENS_COUNT, searchLenses} from '../../domain/search';
import {spacing} from '../../helpers/metrics';
import {useAppSelector} from '../../store/hooks';
import {selectLiveRows} from '../../store/rowSelectors';
import {GuideLink} from '../shell/GuideLink';
import {LensRow} from './LensRow';
import {messages} from './messages';

interface LensGroupListProps {
  projectId: string;
  onLensPress?: (lensId: string) => void;
}

/** One card per focal length, with the matching lens of every set. */
export const LensGroupList: FC<LensGroupListProps> = ({
  projectId,
  onLensPress,
}) => {
  const {formatMessage} = useIntl();
  const [query, setQuery] = useState('');
  const lenses = useAppSelector(state =>
    selectLiveRows(state, projectId, 'lenses'),
  );
  const items = useMemo(
    () =>
      groupLensesByFocalLength(searchLenses(lenses, query)).flatMap(group =>
        group.map((lens, index) => ({
          lens,
          isFirst: index === 0,
          isLast: index === group.length - 1,
        })),
      ),
    [lenses, query],
  );
  const setNames = new Set(items.map(({lens}) => lens.setName.toLowerCase()));

  return (
    <>
      {(lenses.length > MAX_UNSEARCHED_LENS_COUNT || query !== '') && (
        <SearchInput
          placeholder={formatMessage(messages.searchLenses)}
          query={query}
          onQueryChange={setQuery}
        />
      )}
      <FlashList
        key={query}
        data={items}
        keyExtractor={({lens}) => lens.id}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        renderItem={({item}) => (
          <View style={item.isLast && styles.groupEnd}>
            <LensRow
              {...item}
              isContinuation={!item.isFirst}
              onPress={onLensPress && (() => onLensPress(item.lens.id))}
            />
          </View>
        )}
        ListHeaderComponent={
          <AppText variant="label" color="textSecondary" style={styles.summary}>
            {formatMessage(messages.lensCount, {
              count: items.length,
              setCount: setNames.size,
            })}
          </AppText>
        }
        ListEmptyComponent={
          <EmptyState
            icon={SearchX}
            title={formatMessage(messages.noMatchesTitle)}
            message={formatMessage(messages.noMatchesMessage)}
          />
        }
        ListFooterComponent={
          <GuideLink pageId="lensSets" label={formatMessage(messages.guide)} />
        }
      />
    </>
  );
};

const styles = StyleSheet.create({
  summary: {paddingTop: spacing.xs, paddingBottom: spacing.sm},
  groupEnd: {paddingBottom: spacing.sm},
});
