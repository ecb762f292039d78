import {useRef} from 'react';
import type {FC} from 'react';
import {Platform, ScrollView, TextInput} from 'react-native';
import type {ScrollViewProps} from 'react-native';

/** Leaves room for the field's error message. */
const FIELD_MARGIN = 32;

/**
 * A scroll view that keeps the focused input visible when the keyboard shrinks
 * it. Android's native scroll view does that itself.
 */
export const FormScrollView: FC<ScrollViewProps> = props => {
  const scrollViewRef = useRef<ScrollView>(null);
  const scrollOffset = useRef(0);

  const revealFocusedInput = (viewportHeight: number): void => {
    const scrollView = scrollViewRef.current;
    const viewport = scrollView?.getNativeScrollRef();
    if (!scrollView || !viewport) {
      return;
    }
    // Measures nothing when the focused input is outside this scroll view.
    TextInput.State.currentlyFocusedInput()?.measureLayout(
      viewport,
      (_left, top, _width, height) => {
        const offset = top + height + FIELD_MARGIN - viewportHeight;
        if (offset > scrollOffset.current) {
          scrollView.scrollTo({y: Math.min(offset, top)});
        }
      },
    );
  };

  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      tabIndex={0}
      {...props}
      ref={scrollViewRef}
      scrollEventThrottle={100}
      onScroll={event => {
        scrollOffset.current = event.nativeEvent.contentOffset.y;
      }}
      onLayout={event => {
        if (Platform.OS === 'ios') {
          revealFocusedInput(event.nativeEvent.layout.height);
        }
      }}
    />
  );
};
