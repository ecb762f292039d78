import {useMemo, useState} from 'react';
import type {FC} from 'react';
import {useIntl} from 'react-intl';
import {FlatList, StyleSheet} from 'react-native';
import {AppText} from '../../components/AppText';
import {Button} from '../../components/Button';
import {SearchInput} from '../../components/SearchInput';
import {groupLensesBySet} from '../../domain/library';
import type {Lens} from '../../domain/rows';
import {MAX_UNSEARCHED_LENS_COUNT, searchLenses} from '../../domain/search';
import {spacing} from '../../helpers/metrics';
import {LensSetTiles} from './LensSetTiles';
import {messages} from './messages';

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
  const lensSets = useMemo(
    () => groupLensesBySet(searchLenses(lenses, query)),
    [lenses, query],
  );
  return (
    <>
      {lenses.length > MAX_UNSEARCHED_LENS_COUNT && (
        <SearchInput
          placeholder={formatMessage(messages.searchLenses)}
          query={query}
          onQueryChange={setQuery}
        />
      )}
      <FlatList
        data={lensSets}
        extraData={selectedId}
        initialNumToRender={5}
        maxToRenderPerBatch={3}
        windowSize={5}
        keyExtractor={({name}) => name}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.list}
        renderItem={({item}) => (
          <LensSetTiles
            lensSet={item}
            selectedId={selectedId}
            onSelect={onSelect}
          />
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

const styles = StyleSheet.create({list: {gap: spacing.lg}});
