import type {FC} from 'react';
import {useIntl} from 'react-intl';
import {AppText} from '../../components/AppText';
import {ListCard} from '../../components/ListCard';
import {Screen} from '../../components/Screen';
import {Section} from '../../components/Section';
import type {RouteParams} from '../../services/RouteParams';
import {useNavigation} from '../shell/useNavigation';
import {useTopBar} from '../shell/useTopBar';
import {GuidePageRow} from './GuidePageRow';
import {GUIDE_PAGE_IDS, guidePages} from './guidePages';
import {GuideSection} from './GuideSection';
import {messages} from './messages';

export const GuidePage: FC<RouteParams['GuidePage']> = ({pageId}) => {
  const {formatMessage} = useIntl();
  const navigation = useNavigation();
  const {title, summary, sections} = guidePages[pageId];
  const nextPageId = GUIDE_PAGE_IDS[GUIDE_PAGE_IDS.indexOf(pageId) + 1];
  useTopBar({title: formatMessage(messages.topBarTitle)});

  return (
    <Screen>
      <AppText role="heading" variant="title">
        {formatMessage(title)}
      </AppText>
      <AppText color="textSecondary">{formatMessage(summary)}</AppText>
      {sections.map(section => (
        <GuideSection key={section.heading.id} section={section} />
      ))}
      {nextPageId && (
        <Section title={formatMessage(messages.next)}>
          <ListCard>
            <GuidePageRow
              pageId={nextPageId}
              onOpen={() =>
                navigation.replace('GuidePage', {pageId: nextPageId})
              }
            />
          </ListCard>
        </Section>
      )}
    </Screen>
  );
};
