import truncate from 'lodash/truncate';
import type {FC} from 'react';
import {useIntl} from 'react-intl';
import {ListRow} from '../../components/ListRow';
import type {GuidePageId} from '../../services/RouteParams';
import {guidePages} from './guidePages';

const MAX_EXCERPT_LENGTH = 140;

interface GuidePageRowProps {
  pageId: GuidePageId;
  /** Replaces the page's summary. */
  excerpt?: string;
  onOpen: (pageId: GuidePageId) => void;
}

export const GuidePageRow: FC<GuidePageRowProps> = ({
  pageId,
  excerpt,
  onOpen,
}) => {
  const {formatMessage} = useIntl();
  const {icon, title, summary} = guidePages[pageId];
  return (
    <ListRow
      icon={icon}
      title={formatMessage(title)}
      subtitle={truncate(excerpt ?? formatMessage(summary), {
        length: MAX_EXCERPT_LENGTH,
        separator: ' ',
        omission: '…',
      })}
      onPress={() => onOpen(pageId)}
    />
  );
};
