import chunk from 'lodash/chunk';
import {useMemo, useState} from 'react';
import type {FC} from 'react';
import {useIntl} from 'react-intl';
import {FlatList} from 'react-native';
import {AppText} from '../../components/AppText';
import {Button} from '../../components/Button';
import {SearchInput} from '../../components/SearchInput';
import {groupLensesBySet} from '../../domain/library';
import type {Lens} from '../../domain/rows';
import {MAX_UNSEARCHED_LENS_COUNT, searchLenses} from '../../domain/search';
import {LensSetTiles} from './LensSetTiles';
import {messages} from './messages';

/** A larger set is split, so the list can virtualise it. Fills 2 or 3 columns. */
const MAX_TILES_PER_ITEM = 12;

interface LensOptionsProps {
  lenses: Lens[];
  selectedId: string | null;
  onSelect: (lens: Lens | null) => void;
}

export const LensOptions: FC<LensOptionsProps> = ({
  lenses,
  selectedId,
  onSelect,
}) => {
  const {formatMessage} = useIntl();
  const [query, setQuery] = useState('');
  const items = useMemo(
    () =>
      groupLensesBySet(searchLenses(lenses, query)).flatMap(lensSet =>
        chunk(lensSet.lenses, MAX_TILES_PER_ITEM).map((part, index) => ({
          lensSet: {...lensSet, lenses: part},
          hasHeading: index === 0,
        })),
      ),
    [lenses, query],
  );
  return (
    <>
      {lenses.length > MAX_UNSEARCHED_LENS_COUNT && (
        <SearchInput
          placeholder={formatMessage(messages.searchLenses)}
          query={query}
          onQueryChange={setQuery}
          isSunken
        />
      )}
      <FlatList
        data={items}
        extraData={selectedId}
        initialNumToRender={5}
        maxToRenderPerBatch={3}
        windowSize={5}
        keyExtractor={({lensSet}) => lensSet.lenses[0]?.id ?? lensSet.name}
        keyboardShouldPersistTaps="handled"
        renderItem={({item}) => (
          <LensSetTiles {...item} selectedId={selectedId} onSelect={onSelect} />
        )}
        ListEmptyComponent={
          <AppText color="textSecondary">
            {formatMessage(
              lenses.length === 0
                ? messages.noLenses
                : messages.noMatchingLenses,
            )}
          </AppText>
        }
        ListFooterComponent={
          selectedId === null ? null : (
            <Button
              label={formatMessage(messages.noLens)}
              variant="secondary"
              size="compact"
              onPress={() => onSelect(null)}
            />
          )
        }
      />
    </>
  );
};
