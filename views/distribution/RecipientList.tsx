import Mail from 'lucide-react-native/icons/mail';
import {memo} from 'react';
import {useIntl} from 'react-intl';
import {ListCard} from '../../components/ListCard';
import {ListRow} from '../../components/ListRow';
import {messages} from './messages';
import {RecipientRow} from './RecipientRow';
import type {RecipientControls} from './RecipientRow';

interface RecipientListProps {
  projectId: string;
  addresses: readonly string[];
  controls: RecipientControls;
}

/** Memoised, so that typing in the screen's fields does not render 200 rows. */
export const RecipientList = memo<RecipientListProps>(
  ({projectId, addresses, controls}) => {
    const {formatMessage} = useIntl();
    return (
      <ListCard>
        {addresses.length === 0 && (
          <ListRow
            icon={Mail}
            title={formatMessage(messages.noRecipients)}
            subtitle={formatMessage(
              controls === 'none'
                ? messages.noRecipientsReadOnlyHint
                : messages.noRecipientsHint,
            )}
          />
        )}
        {addresses.map((address, index) => (
          <RecipientRow
            key={address}
            projectId={projectId}
            address={address}
            controls={controls}
            isFirst={index === 0}
            isLast={index === addresses.length - 1}
          />
        ))}
      </ListCard>
    );
  },
);
