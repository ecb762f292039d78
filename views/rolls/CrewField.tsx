import {useField} from 'formik';
import sortBy from 'lodash/sortBy';
import xor from 'lodash/xor';
import Users from 'lucide-react-native/icons/users';
import {useState} from 'react';
import type {FC} from 'react';
import {useIntl} from 'react-intl';
import {Button} from '../../components/Button';
import {Field} from '../../components/forms/Field';
import {useFieldError} from '../../components/forms/useFieldError';
import {ListCard} from '../../components/ListCard';
import {ListRow} from '../../components/ListRow';
import {OptionSheet} from '../../components/OptionSheet';
import {isLiveRow} from '../../domain/rows';
import {useAppSelector} from '../../store/hooks';
import {selectRowsById} from '../../store/rowSelectors';
import {useNavigation} from '../shell/useNavigation';
import {messages} from './messages';

interface CrewFieldProps {
  projectId: string;
  isReadOnly: boolean;
}

/** Picks the form's `crewMemberIds` from the library. */
export const CrewField: FC<CrewFieldProps> = ({projectId, isReadOnly}) => {
  const {formatMessage} = useIntl();
  const navigation = useNavigation();
  const crew = useAppSelector(state =>
    selectRowsById(state, projectId, 'crew'),
  );
  const [{value: selectedIds}, {initialValue: initialIds}, {setValue}] =
    useField<string[]>('crewMemberIds');
  const error = useFieldError('crewMemberIds');
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  const selectedMembers = selectedIds.flatMap(id => crew[id] ?? []);
  // A member deleted from the library stays available on the rolls that have them.
  const options = sortBy(Object.values(crew), ({name}) => name.toLowerCase())
    .filter(member => isLiveRow(member) || initialIds?.includes(member.id))
    .map(({id, name, role}) => ({value: id, label: name, detail: role}));
  const hasOptions = options.length > 0;
  const closeSheet = (): void => setIsSheetOpen(false);

  return (
    <Field
      label={formatMessage(messages.crew)}
      hint={isReadOnly ? undefined : formatMessage(messages.crewHint)}
      error={error}>
      <ListCard>
        {selectedMembers.map(({id, name, role}) => (
          <ListRow key={id} title={name} value={role} />
        ))}
        {isReadOnly && selectedMembers.length === 0 && (
          <ListRow
            title={formatMessage(messages.noCrew)}
            titleColor="textSecondary"
          />
        )}
        {!isReadOnly && (
          <ListRow
            icon={Users}
            title={formatMessage(
              hasOptions ? messages.chooseCrew : messages.noLibraryCrew,
            )}
            titleColor="accent"
            onPress={() =>
              hasOptions
                ? setIsSheetOpen(true)
                : navigation.push('Library', {projectId})
            }
          />
        )}
      </ListCard>
      {isSheetOpen && (
        <OptionSheet
          title={formatMessage(messages.crewSheetTitle)}
          options={options}
          selected={selectedIds}
          onSelect={id => setValue(xor(selectedIds, [id]))}
          onClose={closeSheet}
          footer={
            <Button label={formatMessage(messages.done)} onPress={closeSheet} />
          }
        />
      )}
    </Field>
  );
};
