import uniq from 'lodash/uniq';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import {useState} from 'react';
import type {FC} from 'react';
import {useIntl} from 'react-intl';
import {CameraBadge} from '../../components/CameraBadge';
import {Chip} from '../../components/Chip';
import {ChipGroup} from '../../components/ChipGroup';
import {OptionSheet} from '../../components/OptionSheet';
import {SearchInput} from '../../components/SearchInput';
import {useAppStore} from '../../store/hooks';
import type {TakeSection} from '../../store/takeSections';
import {selectCameraLetter} from '../../store/takeSelectors';
import {formatDayName} from '../days/formatDayName';
import {getDayOption} from './getDayOption';
import type {TakeFilter} from './listItems';
import {messages} from './messages';

interface TakeFiltersProps {
  sections: TakeSection[];
  filter: TakeFilter;
  onChange: (patch: Partial<TakeFilter>) => void;
}

/** Each sheet offers only what has takes under the other sheet's choice. */
export const TakeFilters: FC<TakeFiltersProps> = ({
  sections,
  filter: {query, dayId, rollId, isCircledOnly},
  onChange,
}) => {
  const {formatMessage} = useIntl();
  const {getState} = useAppStore();
  const [openSheet, setOpenSheet] = useState<'day' | 'roll' | null>(null);
  const days = uniq(
    sections.flatMap(({day, roll}) =>
      day && (rollId === null || roll?.id === rollId) ? [day] : [],
    ),
  );
  const rolls = uniq(
    sections.flatMap(({day, roll}) =>
      roll && (dayId === null || day?.id === dayId) ? [roll] : [],
    ),
  );
  const day = days.find(({id}) => id === dayId);
  const dayLabel = day ? formatDayName(day) : formatMessage(messages.allDays);
  const rollLabel =
    rolls.find(({id}) => id === rollId)?.code ??
    formatMessage(messages.allRolls);

  const applyChoice = (patch: Partial<TakeFilter>): void => {
    onChange(patch);
    setOpenSheet(null);
  };

  return (
    <>
      <SearchInput
        placeholder={formatMessage(messages.search)}
        query={query}
        onQueryChange={text => onChange({query: text})}
      />
      <ChipGroup>
        <Chip
          label={dayLabel}
          accessibilityLabel={formatMessage(messages.dayFilter, {
            selection: dayLabel,
          })}
          trailingIcon={ChevronDown}
          isRaised={dayId !== null}
          onPress={() => setOpenSheet('day')}
        />
        <Chip
          label={rollLabel}
          accessibilityLabel={formatMessage(messages.rollFilter, {
            selection: rollLabel,
          })}
          trailingIcon={ChevronDown}
          isRaised={rollId !== null}
          onPress={() => setOpenSheet('roll')}
        />
        <Chip
          label={formatMessage(messages.circled)}
          icon={isCircledOnly ? CircleCheck : Circle}
          isSelected={isCircledOnly}
          onPress={() => onChange({isCircledOnly: !isCircledOnly})}
        />
      </ChipGroup>
      {openSheet === 'day' && (
        <OptionSheet<string | null>
          title={formatMessage(messages.dayTitle)}
          options={[
            {value: null, label: formatMessage(messages.allDays)},
            ...days.map(getDayOption),
          ]}
          selected={dayId}
          onSelect={value => applyChoice({dayId: value})}
          onClose={() => setOpenSheet(null)}
        />
      )}
      {openSheet === 'roll' && (
        <OptionSheet<string | null>
          title={formatMessage(messages.rollTitle)}
          options={[
            {value: null, label: formatMessage(messages.allRolls)},
            ...rolls.map(roll => ({
              value: roll.id,
              label: roll.code,
              leading: (
                <CameraBadge letter={selectCameraLetter(getState(), roll)} />
              ),
            })),
          ]}
          selected={rollId}
          onSelect={value => applyChoice({rollId: value})}
          onClose={() => setOpenSheet(null)}
        />
      )}
    </>
  );
};
