import {useState} from 'react';
import type {FC, ReactElement} from 'react';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {TileGrid} from '../../components/TileGrid';
import type {TakeSettings} from '../../domain/rows';
import {hasSettingChanged} from '../../domain/takeFields';
import {useAppSelector} from '../../store/hooks';
import {selectProject} from '../../store/rowSelectors';
import {FieldSheet} from './FieldSheet';
import {FieldTile} from './FieldTile';
import {FlagChips} from './FlagChips';
import {useFieldContents} from './useFieldContents';
import type {FieldName} from './useFieldContents';

const NARROW_FIELD_NAMES: FieldName[] = [
  'stop',
  'focus',
  'height',
  'tilt',
  'fps',
  'shutter',
  'iso',
  'whiteBalance',
];

/** In points at 100% text size; below it `23.976` does not fit a quarter. */
const MIN_FOUR_COLUMN_WIDTH = 335;

interface TakeFieldsProps {
  projectId: string;
  cameraLetter: string;
  /** Such as `24A take 3`, for the titles of the sheets. */
  takeLabel: string;
  settings: TakeSettings;
  /** A setting that differs from these is marked as changed. */
  previousSettings?: TakeSettings | null;
  isDisabled: boolean;
  /** Shows long filter lists and notes in full, instead of on one line. */
  isExpanded?: boolean;
  onChange: (patch: Partial<TakeSettings>) => void;
}

export const TakeFields: FC<TakeFieldsProps> = ({
  previousSettings,
  isDisabled,
  isExpanded = false,
  ...sheetProps
}) => {
  const {projectId, settings, onChange} = sheetProps;
  const {width, fontScale} = useWindowDimensions();
  const distanceUnit = useAppSelector(
    state => selectProject(state, projectId)?.distanceUnit ?? 'metric',
  );
  const contents = useFieldContents(projectId, settings, distanceUnit);
  const [openFieldName, setOpenFieldName] = useState<FieldName | null>(null);

  const renderTile = (name: FieldName): ReactElement => (
    <FieldTile
      key={name}
      {...contents[name]}
      isChanged={
        !!previousSettings &&
        name !== 'notes' &&
        hasSettingChanged(name, settings, previousSettings)
      }
      isDisabled={isDisabled}
      maxLineCount={
        isExpanded || NARROW_FIELD_NAMES.includes(name) ? undefined : 1
      }
      onPress={() => setOpenFieldName(name)}
    />
  );

  return (
    <View style={styles.fields}>
      <TileGrid columnCount={2}>
        {renderTile('lens')}
        {renderTile('filters')}
      </TileGrid>
      <TileGrid columnCount={width / fontScale < MIN_FOUR_COLUMN_WIDTH ? 2 : 4}>
        {NARROW_FIELD_NAMES.map(renderTile)}
      </TileGrid>
      <TileGrid columnCount={isExpanded ? 1 : 2}>
        {renderTile('lut')}
        {renderTile('notes')}
      </TileGrid>
      <FlagChips
        settings={settings}
        isDisabled={isDisabled}
        isWrapped={isExpanded}
        onChange={onChange}
      />
      {openFieldName && !isDisabled && (
        <FieldSheet
          {...sheetProps}
          name={openFieldName}
          distanceUnit={distanceUnit}
          onClose={() => setOpenFieldName(null)}
        />
      )}
    </View>
  );
};

const styles = StyleSheet.create({fields: {gap: 6}});
