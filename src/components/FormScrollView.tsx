import { createContext, useImperativeHandle, useRef, type RefObject, type Ref } from 'react';
import { ScrollView, type LayoutChangeEvent, type ScrollViewProps, type View } from 'react-native';

/** Leaves room for the field's hint or error. */
const FIELD_MARGIN = 40;

/** A text field stores its view here while it has the focus. */
export const FocusedFieldContext = createContext<RefObject<View | null>>({ current: null });

interface FormScrollViewProps extends Omit<ScrollViewProps, 'onLayout' | 'onScroll'> {
  ref?: Ref<ScrollView | null>;
}

/**
 * Keeps the focused field visible when the keyboard shrinks the viewport. iOS scrolls only to
 * single-line inputs, and does so before the viewport has shrunk.
 */
export function FormScrollView({ ref, children, ...props }: FormScrollViewProps) {
  const scrollRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);
  const focusedFieldRef = useRef<View>(null);
  const scrollOffset = useRef(0);
  useImperativeHandle<ScrollView | null, ScrollView | null>(ref, () => scrollRef.current);

  function revealFocusedField({ nativeEvent: { layout } }: LayoutChangeEvent) {
    if (contentRef.current === null) return;
    focusedFieldRef.current?.measureLayout(contentRef.current, (_x, y, _width, height) => {
      const minOffset = Math.min(y, y + height + FIELD_MARGIN - layout.height);
      if (minOffset > scrollOffset.current) scrollRef.current?.scrollTo({ y: minOffset });
    });
  }

  return (
    <ScrollView
      {...props}
      ref={scrollRef}
      // The prop's type predates React 19, where a ref object includes null.
      innerViewRef={contentRef as RefObject<View>}
      keyboardShouldPersistTaps="handled"
      onLayout={revealFocusedField}
      onScroll={event => (scrollOffset.current = event.nativeEvent.contentOffset.y)}
      scrollEventThrottle={100}
    >
      <FocusedFieldContext value={focusedFieldRef}>{children}</FocusedFieldContext>
    </ScrollView>
  );
}
