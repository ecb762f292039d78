import differenceBy from 'lodash/differenceBy';
import Plus from 'lucide-react-native/icons/plus';
import type {FC} from 'react';
import {useIntl} from 'react-intl';
import {Chip} from '../../components/Chip';
import {ChipGroup} from '../../components/ChipGroup';
import {Section} from '../../components/Section';
import type {NamedRow} from '../../domain/rows';
import {messages} from './messages';
import {NAME_PRESETS} from './presets';

/** Equal for `ND .6`, `ND 0.6` and `nd6`, so none is suggested beside another. */
const getSpellingKey = (name: string): string =>
  name.toLowerCase().replace(/0?\.|\s/g, '');

interface NameSuggestionsProps {
  table: keyof typeof NAME_PRESETS;
  rows: NamedRow[];
  onAdd: (name: string) => void;
}

/** The common filters or LUTs that `rows` lacks. */
export const NameSuggestions: FC<NameSuggestionsProps> = ({
  table,
  rows,
  onAdd,
}) => {
  const {formatMessage} = useIntl();
  const names = differenceBy(
    NAME_PRESETS[table],
    rows.map(({name}) => name),
    getSpellingKey,
  );
  return (
    names.length > 0 && (
      <Section title={formatMessage(messages.suggestions)}>
        <ChipGroup>
          {names.map(name => (
            <Chip
              key={name}
              label={name}
              accessibilityLabel={formatMessage(messages.addName, {name})}
              icon={Plus}
              isRaised
              onPress={() => onAdd(name)}
            />
          ))}
        </ChipGroup>
      </Section>
    )
  );
};
