import union from 'lodash/union';
import without from 'lodash/without';
import {useRef, useState} from 'react';
import type {FC} from 'react';
import {useIntl} from 'react-intl';
import {Banner} from '../../components/Banner';
import {MAX_FILTERS_PER_TAKE} from '../../domain/limits';
import type {FieldSheetProps} from './FieldSheetProps';
import {messages} from './messages';
import {NameSheet} from './NameSheet';

export const FiltersSheet: FC<FieldSheetProps> = props => {
  const {settings, onChange, onClose} = props;
  const {formatMessage} = useIntl();
  // A filter is selected only once it is stored, after later taps have rendered.
  const latestIds = useRef(settings.filterIds);
  const [wasRefused, setWasRefused] = useState(false);

  const changeFilterIds = (filterIds: string[]): void => {
    const isOverLimit = filterIds.length > MAX_FILTERS_PER_TAKE;
    setWasRefused(isOverLimit);
    if (!isOverLimit) {
      latestIds.current = filterIds;
      onChange({filterIds});
    }
  };

  return (
    <NameSheet
      {...props}
      table="filters"
      selectedIds={settings.filterIds}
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
      onSelect={id => changeFilterIds(union(latestIds.current, [id]))}
      onDeselect={id => changeFilterIds(without(latestIds.current, id))}
      onClear={() => {
        changeFilterIds([]);
        onClose();
      }}
    />
  );
};
