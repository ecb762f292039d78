import {useField} from 'formik';
import sortBy from 'lodash/sortBy';
import Plus from 'lucide-react-native/icons/plus';
import X from 'lucide-react-native/icons/x';
import type {FC} from 'react';
import {useIntl} from 'react-intl';
import {StyleSheet, View} from 'react-native';
import {Button} from '../../components/Button';
import {Chip} from '../../components/Chip';
import {ChipGroup} from '../../components/ChipGroup';
import {TextField} from '../../components/forms/TextField';
import {IconButton} from '../../components/IconButton';
import {Section} from '../../components/Section';
import {parseFocalRange} from '../../domain/focalLength';
import type {LensSetTexts} from '../../domain/librarySchemas';
import {formatFocalLength} from '../../domain/takeLabels';
import {spacing} from '../../helpers/metrics';
import {messages} from './messages';

type LensRows = LensSetTexts['lenses'];

export const BLANK_LENS = {focal: '', serial: ''};

const COMMON_FOCAL_LENGTHS_MM = [
  12, 14, 16, 18, 21, 24, 25, 27, 29, 32, 35, 40, 50, 65, 75, 85, 100, 135,
];

/** The focal length and serial of each lens in the enclosing set form. */
export const LensSetRows: FC = () => {
  const {formatMessage} = useIntl();
  const [{value: rows}, , {setValue}] = useField<LensRows>('lenses');
  const setRows = (nextRows: LensRows): Promise<unknown> =>
    setValue(nextRows.length > 0 ? nextRows : [BLANK_LENS]);

  const toggleFocal = (focal: string): void => {
    const otherRows = rows.filter(row => row.focal !== focal);
    if (otherRows.length < rows.length) {
      // A typed serial is not dropped by a stray tap: its row has a button.
      setRows(rows.filter(row => row.focal !== focal || row.serial !== ''));
    } else {
      const filledRows = rows.filter(row => row.focal || row.serial);
      setRows(
        sortBy(
          [...filledRows, {focal, serial: ''}],
          row => parseFocalRange(row.focal)?.focalMm,
        ),
      );
    }
  };

  return (
    <>
      <Section
        title={formatMessage(messages.focalLengths)}
        hint={formatMessage(messages.focalLengthsHint)}>
        <ChipGroup>
          {COMMON_FOCAL_LENGTHS_MM.map(focalMm => (
            <Chip
              key={focalMm}
              label={String(focalMm)}
              accessibilityLabel={formatFocalLength({
                focalMm,
                focalMaxMm: null,
              })}
              isSelected={rows.some(({focal}) => focal === String(focalMm))}
              onPress={() => toggleFocal(String(focalMm))}
            />
          ))}
        </ChipGroup>
      </Section>
      <Section title={formatMessage(messages.lensRows)}>
        {rows.map((_row, index) => (
          // Formik addresses a row by its index.
          <View key={index} style={styles.row}>
            <TextField
              name={`lenses[${index}].focal`}
              label={formatMessage(messages.focalOfRow, {number: index + 1})}
              isLabelHidden
              placeholder={formatMessage(messages.focalPlaceholder)}
              keyboardType="numbers-and-punctuation"
              containerStyle={styles.field}
            />
            <TextField
              name={`lenses[${index}].serial`}
              label={formatMessage(messages.serialOfRow, {number: index + 1})}
              isLabelHidden
              placeholder={formatMessage(messages.serial)}
              autoCapitalize="characters"
              containerStyle={styles.field}
            />
            <IconButton
              icon={X}
              accessibilityLabel={formatMessage(messages.removeRow, {
                number: index + 1,
              })}
              onPress={() =>
                setRows(rows.filter((_, rowIndex) => rowIndex !== index))
              }
              style={styles.removeButton}
            />
          </View>
        ))}
        <Button
          label={formatMessage(messages.addRow)}
          icon={Plus}
          variant="secondary"
          onPress={() => setRows([...rows, BLANK_LENS])}
        />
      </Section>
    </>
  );
};

const styles = StyleSheet.create({
  row: {flexDirection: 'row', gap: spacing.sm},
  field: {flex: 1},
  removeButton: {marginTop: spacing.xs, marginHorizontal: -spacing.sm},
});
