import {useState} from 'react';
import type {FC, ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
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
import {useIsNarrowLayout} from './useIsNarrowLayout';

const SMALL_FIELD_NAMES: FieldName[] = [
  'stop',
  'focus',
  'height',
  'tilt',
  'fps',
  'shutter',
  'iso',
  'whiteBalance',
];

/** A longer value, such as a focus pull, needs smaller type in a small tile. */
const MAX_SMALL_VALUE_LENGTH = 7;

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
  const isNarrow = useIsNarrowLayout();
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
      isCondensed={
        !isNarrow &&
        SMALL_FIELD_NAMES.includes(name) &&
        contents[name].value.length > MAX_SMALL_VALUE_LENGTH
      }
      maxLineCount={
        isExpanded || SMALL_FIELD_NAMES.includes(name) ? undefined : 1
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
      <TileGrid columnCount={isNarrow ? 2 : 4}>
        {SMALL_FIELD_NAMES.map(renderTile)}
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
