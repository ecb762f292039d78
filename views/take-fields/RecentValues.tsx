import uniqBy from 'lodash/uniqBy';
import {useState} from 'react';
import type {FC} from 'react';
import {useIntl} from 'react-intl';
import {Chip} from '../../components/Chip';
import {ChipGroup} from '../../components/ChipGroup';
import {Section} from '../../components/Section';
import type {Take} from '../../domain/rows';
import {useAppStore} from '../../store/hooks';
import {selectRecentTakes} from '../../store/takeSelectors';
import {messages} from './messages';

const MAX_VALUE_COUNT = 4;

interface RecentValuesProps {
  projectId: string;
  /** Returns an empty string for a take that has no value to offer. */
  format: (take: Take) => string;
  onSelect: (take: Take) => void;
}

/** The last distinct values of one field, as they were when it mounted. */
export const RecentValues: FC<RecentValuesProps> = ({
  projectId,
  format,
  onSelect,
}) => {
  const {formatMessage} = useIntl();
  const store = useAppStore();
  const [takes] = useState(() =>
    uniqBy(selectRecentTakes(store.getState(), projectId), format)
      .filter(take => format(take) !== '')
      .slice(0, MAX_VALUE_COUNT),
  );
  return (
    takes.length > 0 && (
      <Section title={formatMessage(messages.recent)}>
        <ChipGroup>
          {takes.map(take => (
            <Chip
              key={take.id}
              label={format(take)}
              isRaised
              onPress={() => onSelect(take)}
            />
          ))}
        </ChipGroup>
      </Section>
    )
  );
};
