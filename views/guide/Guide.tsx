import SearchX from 'lucide-react-native/icons/search-x';
import {useState} from 'react';
import type {FC} from 'react';
import {useIntl} from 'react-intl';
import {Button} from '../../components/Button';
import {EmptyState} from '../../components/EmptyState';
import {ListCard} from '../../components/ListCard';
import {Screen} from '../../components/Screen';
import {SearchInput} from '../../components/SearchInput';
import {Section} from '../../components/Section';
import type {GuidePageId} from '../../services/RouteParams';
import {useNavigation} from '../shell/useNavigation';
import {GuidePageRow} from './GuidePageRow';
import {GUIDE_CHAPTERS} from './guidePages';
import {messages} from './messages';
import {searchGuide} from './searchGuide';

export const Guide: FC = () => {
  const {formatMessage} = useIntl();
  const navigation = useNavigation();
  const [query, setQuery] = useState('');
  const matches = query.trim() === '' ? null : searchGuide(query);
  const openPage = (pageId: GuidePageId): Promise<void> =>
    navigation.push('GuidePage', {pageId});

  return (
    <Screen
      header={
        <SearchInput
          placeholder={formatMessage(messages.search)}
          query={query}
          onQueryChange={setQuery}
        />
      }>
      {matches === null &&
        GUIDE_CHAPTERS.map(({title, pageIds}) => (
          <Section key={title.id} title={formatMessage(title)}>
            <ListCard>
              {pageIds.map(pageId => (
                <GuidePageRow key={pageId} pageId={pageId} onOpen={openPage} />
              ))}
            </ListCard>
          </Section>
        ))}
      {matches !== null && matches.length > 0 && (
        <Section
          title={formatMessage(messages.results, {pageCount: matches.length})}>
          <ListCard>
            {matches.map(match => (
              <GuidePageRow key={match.pageId} {...match} onOpen={openPage} />
            ))}
          </ListCard>
        </Section>
      )}
      {matches?.length === 0 && (
        <EmptyState
          icon={SearchX}
          title={formatMessage(messages.noResultsTitle)}
          message={formatMessage(messages.noResultsMessage, {
            query: query.trim(),
          })}>
          <Button
            variant="secondary"
            label={formatMessage(messages.showAll)}
            onPress={() => setQuery('')}
          />
        </EmptyState>
      )}
    </Screen>
  );
};
