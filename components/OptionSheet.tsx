import type {ReactElement, ReactNode} from 'react';
import {FlatList, StyleSheet} from 'react-native';
import {OptionRow} from './OptionRow';
import {Sheet} from './Sheet';
import type {SheetProps} from './SheetPanel';

export interface SheetOption<Value> {
  value: Value;
  label: string;
  detail?: string;
  leading?: ReactNode;
}

interface OptionSheetProps<Value> extends Omit<
  SheetProps,
  'children' | 'isScrollable'
> {
  options: readonly SheetOption<Value>[];
  /** One value, or the checked values of a multiple choice. */
  selected: Value | readonly Value[];
  /** The caller closes the sheet. */
  onSelect: (value: Value) => void;
}

/** In heights of the list. The default of 21 mounts a hundred rows after opening. */
const WINDOW_SIZE = 3;

/** A virtualised list of choices in a sheet. */
export const OptionSheet = <Value extends string | null>({
  options,
  selected,
  onSelect,
  ...sheetProps
}: OptionSheetProps<Value>): ReactElement => {
  const isMultiple = Array.isArray(selected);
  const selectedValues: readonly unknown[] = isMultiple ? selected : [selected];
  return (
    <Sheet {...sheetProps} isScrollable={false}>
      <FlatList
        data={options}
        extraData={selected}
        initialNumToRender={14}
        windowSize={WINDOW_SIZE}
        keyExtractor={option => String(option.value)}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.list}
        renderItem={({item: {value, ...option}}) => (
          <OptionRow
            {...option}
            role={isMultiple ? 'checkbox' : 'radio'}
            isSelected={selectedValues.includes(value)}
            onPress={() => onSelect(value)}
          />
        )}
      />
    </Sheet>
  );
};

const styles = StyleSheet.create({list: {gap: 6}});
