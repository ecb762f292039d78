import CircleQuestionMark from 'lucide-react-native/icons/circle-question-mark';
import type {FC} from 'react';
import {useIntl} from 'react-intl';
import {Button} from '../../components/Button';
import {IconButton} from '../../components/IconButton';
import type {GuidePageId} from '../../services/RouteParams';
import {messages} from './messages';
import {useNavigation} from './useNavigation';

interface GuideLinkProps {
  pageId: GuidePageId;
  /** With a label the link is a text button; without, a question mark. */
  label?: string;
}

export const GuideLink: FC<GuideLinkProps> = ({pageId, label}) => {
  const {formatMessage} = useIntl();
  const navigation = useNavigation();
  const openPage = (): Promise<void> => navigation.push('GuidePage', {pageId});
  return label === undefined ? (
    <IconButton
      icon={CircleQuestionMark}
      accessibilityLabel={formatMessage(messages.guide)}
      onPress={openPage}
    />
  ) : (
    <Button
      label={label}
      icon={CircleQuestionMark}
      variant="text"
      onPress={openPage}
    />
  );
};
