import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import {useEffect, useRef} from 'react';
import type {FC} from 'react';
import {useIntl} from 'react-intl';
import {ScrollView, StyleSheet} from 'react-native';
import {Chip} from '../../components/Chip';
import {ChipGroup} from '../../components/ChipGroup';
import {TAKE_FLAGS} from '../../domain/rows';
import type {TakeFlag, TakeSettings} from '../../domain/rows';
import {TAKE_FLAG_CODES} from '../../domain/takeLabels';
import {spacing} from '../../helpers/metrics';
import {useServices} from '../../store/hooks';
import {messages} from './messages';

const FLAGS_BY_FREQUENCY: TakeFlag[] = [
  'pickup',
  'mos',
  'series',
  'vfx',
  'tailSlate',
  'noGood',
  'falseClip',
];

interface FlagChipsProps {
  settings: Pick<TakeSettings, 'circled' | 'flags'>;
  isDisabled: boolean;
  /** Wraps onto more lines instead of scrolling sideways. */
  isWrapped: boolean;
  onChange: (patch: Partial<TakeSettings>) => void;
}

export const FlagChips: FC<FlagChipsProps> = ({
  settings: {circled, flags},
  isDisabled,
  isWrapped,
  onChange,
}) => {
  const {formatMessage} = useIntl();
  const {haptics} = useServices();
  const scrollRef = useRef<ScrollView>(null);
  const isFalseClip = flags.includes('falseClip');
  // The false clip chip is last, and reaching it scrolls Circle out of view.
  useEffect(() => {
    if (!isFalseClip) {
      scrollRef.current?.scrollTo({x: 0});
    }
  }, [isFalseClip]);

  const toggleCircle = (): void => {
    haptics.playFeedback('selection');
    onChange({circled: !circled});
  };

  const toggleFlag = (toggledFlag: TakeFlag): void => {
    const nextFlags = TAKE_FLAGS.filter(
      flag => flags.includes(flag) !== (flag === toggledFlag),
    );
    onChange(
      nextFlags.includes('falseClip')
        ? {flags: nextFlags, circled: false}
        : {flags: nextFlags},
    );
  };

  const chips = (
    <>
      <Chip
        label={formatMessage(messages.circle)}
        icon={circled ? CircleCheck : Circle}
        isSelected={circled}
        isDisabled={isDisabled || isFalseClip}
        onPress={toggleCircle}
      />
      {FLAGS_BY_FREQUENCY.map(flag => (
        <Chip
          key={flag}
          label={TAKE_FLAG_CODES[flag]}
          accessibilityLabel={formatMessage(messages.flagLabel, {
            code: TAKE_FLAG_CODES[flag],
            name: formatMessage(messages[flag]),
          })}
          isSelected={flags.includes(flag)}
          isDisabled={isDisabled}
          onPress={() => toggleFlag(flag)}
        />
      ))}
    </>
  );

  return isWrapped ? (
    <ChipGroup>{chips}</ChipGroup>
  ) : (
    <ScrollView
      ref={scrollRef}
      horizontal
      showsHorizontalScrollIndicator={false}
      tabIndex={0}
      style={styles.scroller}
      contentContainerStyle={styles.row}>
      {chips}
    </ScrollView>
  );
};

const styles = StyleSheet.create({
  // The vertical padding holds the chips' hit slop, which a ScrollView clips.
  scroller: {marginHorizontal: -spacing.lg, marginTop: -2, marginBottom: -4},
  row: {gap: 6, paddingHorizontal: spacing.lg, paddingVertical: spacing.xs},
});
