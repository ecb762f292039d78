import {
  useContext,
  useEffect,
  useImperativeHandle,
  useRef,
  useState,
} from 'react';
import type {FC, ReactNode, Ref} from 'react';
import {Platform, StyleSheet, TextInput, View} from 'react-native';
import type {TextInputProps} from 'react-native';
import {colors} from '../../helpers/colors';
import {radii, sizes, spacing} from '../../helpers/metrics';
import {fonts, MAX_FONT_SCALE} from '../../helpers/typography';
import {AutoFocusDelayContext} from '../AutoFocusDelayContext';
import {Icon} from '../Icon';
import type {IconGlyph} from '../Icon';

export interface TextBoxProps extends TextInputProps {
  ref?: Ref<Pick<TextInput, 'focus'>>;
  icon?: IconGlyph;
  trailing?: ReactNode;
  /** For an input on a card or sheet. */
  isSunken?: boolean;
  isInvalid?: boolean;
}

/** A styled text input. `style` applies to the text, not to the box. */
export const TextBox: FC<TextBoxProps> = ({
  ref,
  autoFocus,
  icon,
  trailing,
  isSunken,
  isInvalid,
  style,
  onFocus,
  onBlur,
  ...inputProps
}) => {
  const [isFocused, setIsFocused] = useState(false);
  const inputRef = useRef<TextInput>(null);
  useImperativeHandle(ref, () => ({focus: () => inputRef.current?.focus()}));

  const focusDelayMs = useContext(AutoFocusDelayContext);
  useEffect(() => {
    if (!autoFocus || focusDelayMs === 0) {
      return undefined;
    }
    const timer = setTimeout(() => inputRef.current?.focus(), focusDelayMs);
    return () => clearTimeout(timer);
  }, [autoFocus, focusDelayMs]);

  return (
    <View
      style={[
        styles.box,
        isSunken && styles.sunken,
        isFocused && styles.focused,
        isInvalid && styles.invalid,
      ]}>
      {icon && <Icon glyph={icon} size={18} />}
      <TextInput
        ref={inputRef}
        autoFocus={autoFocus && focusDelayMs === 0}
        autoCorrect={false}
        keyboardAppearance="dark"
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        placeholderTextColor={colors.textSecondary}
        // Android would paint it opaque behind the text; its theme tints instead.
        selectionColor={Platform.OS === 'android' ? undefined : colors.accent}
        {...inputProps}
        onFocus={event => {
          setIsFocused(true);
          onFocus?.(event);
        }}
        onBlur={event => {
          setIsFocused(false);
          onBlur?.(event);
        }}
        style={[
          styles.input,
          inputProps.multiline && styles.multiline,
          inputProps.readOnly && styles.readOnly,
          style,
        ]}
      />
      {trailing}
    </View>
  );
};

const styles = StyleSheet.create({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingLeft: 14,
    paddingRight: spacing.xs,
    borderRadius: radii.tile,
    borderWidth: 1,
    borderColor: colors.transparent,
    backgroundColor: colors.surface,
  },
  sunken: {backgroundColor: colors.background},
  focused: {borderColor: colors.accent},
  invalid: {borderColor: colors.danger},
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: sizes.control - 2,
    padding: 0,
    paddingRight: 10,
    outlineWidth: 0,
    outlineStyle: 'solid',
    fontFamily: fonts.regular,
    fontSize: 16,
    color: colors.textPrimary,
  },
  multiline: {
    minHeight: 112,
    maxHeight: 220,
    paddingTop: 14,
    paddingBottom: 14,
    textAlignVertical: 'top',
  },
  readOnly: {color: colors.textSecondary},
});
