import union from 'lodash/union';
import without from 'lodash/without';
import {useState} from 'react';
import type {FC} from 'react';
import {useIntl} from 'react-intl';
import {Banner} from '../../components/Banner';
import {Button} from '../../components/Button';
import {CameraBadge} from '../../components/CameraBadge';
import {Sheet} from '../../components/Sheet';
import {MAX_FILTERS_PER_TAKE} from '../../domain/limits';
import type {FieldSheetProps} from './FieldSheetProps';
import {messages} from './messages';
import {NameOptions} from './NameOptions';

export const FiltersSheet: FC<FieldSheetProps> = ({
  projectId,
  cameraLetter,
  takeLabel,
  settings,
  onChange,
  onClose,
}) => {
  const {formatMessage} = useIntl();
  // Held here, since `settings` can lag behind a quick second tap.
  const [filterIds, setFilterIds] = useState(settings.filterIds);
  const [wasRefused, setWasRefused] = useState(false);

  const changeFilterIds = (nextIds: string[]): void => {
    const isOverLimit = nextIds.length > MAX_FILTERS_PER_TAKE;
    setWasRefused(isOverLimit);
    if (!isOverLimit) {
      setFilterIds(nextIds);
      onChange({filterIds: nextIds});
    }
  };

  return (
    <Sheet
      title={formatMessage(messages.filtersTitle, {takeLabel})}
      leading={<CameraBadge letter={cameraLetter} />}
      action={{label: formatMessage(messages.done), onPress: onClose}}
      footer={
        wasRefused && (
          <Banner
            tone="error"
            message={formatMessage(messages.tooManyFilters, {
              max: MAX_FILTERS_PER_TAKE,
            })}
          />
        )
      }
      onClose={onClose}>
      <NameOptions
        projectId={projectId}
        table="filters"
        selectedIds={filterIds}
        onSelect={id => changeFilterIds(union(filterIds, [id]))}
        onDeselect={id => changeFilterIds(without(filterIds, id))}
      />
      <Button
        label={formatMessage(messages.noFilters)}
        variant="secondary"
        size="compact"
        onPress={() => {
          changeFilterIds([]);
          onClose();
        }}
      />
    </Sheet>
  );
};
