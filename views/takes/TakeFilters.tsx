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
import {useAppSelector, useAppStore} from '../../store/hooks';
import {selectDayGroups, selectRollGroups} from '../../store/rowSelectors';
import type {TakeDay} from '../../store/takeSections';
import {selectCameraLetter} from '../../store/takeSelectors';
import {formatDayName} from '../days/formatDayName';
import {listDayChoices, listRollChoices} from './filterChoices';
import {getDayOption} from './getDayOption';
import {messages} from './messages';
import type {TakeFilter} from './takeSearch';

interface TakeFiltersProps {
  projectId: string;
  takeDays: TakeDay[];
  filter: TakeFilter;
  onChange: (patch: Partial<TakeFilter>) => void;
}

/** Each sheet offers only what has takes under the other sheet's choice. */
export const TakeFilters: FC<TakeFiltersProps> = ({
  projectId,
  takeDays,
  filter: {query, dayId, rollId, isCircledOnly},
  onChange,
}) => {
  const {formatMessage} = useIntl();
  const {getState} = useAppStore();
  const [openSheet, setOpenSheet] = useState<'day' | 'roll' | null>(null);
  const days = useAppSelector(state => selectDayGroups(state, projectId));
  const rolls = useAppSelector(state => selectRollGroups(state, projectId));
  const day = dayId === null ? undefined : days.byRowId[dayId]?.row;
  const roll = rollId === null ? undefined : rolls.byRowId[rollId]?.row;
  const dayLabel = day ? formatDayName(day) : formatMessage(messages.allDays);
  const rollLabel = roll?.code ?? formatMessage(messages.allRolls);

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
            ...listDayChoices(takeDays, rolls, rollId).map(getDayOption),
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
            ...listRollChoices(takeDays, rolls, dayId).map(choice => ({
              value: choice.id,
              label: choice.code,
              leading: (
                <CameraBadge letter={selectCameraLetter(getState(), choice)} />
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
