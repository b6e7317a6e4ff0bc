import { useCallback, useEffect, useImperativeHandle, useRef } from 'react';
import { Keyboard, ScrollView, TextInput, View } from 'react-native';
import { PAGE_PADDING } from '../constants';

const SPACE_ABOVE_FOCUSED_INPUT = 96;

/** Brings the focused input into the area that the keyboard leaves. `ref` receives `{ scrollToView(view) }`. */
export function BodyScrollView({ ref, contentStyle, children }) {
  const scrollRef = useRef(null);
  const contentRef = useRef(null);

  const scrollToView = useCallback((view, spaceAbove = PAGE_PADDING) => {
    if (!view || !contentRef.current.contains(view)) return;
    view.measureLayout(contentRef.current, (_left, top) =>
      scrollRef.current?.scrollTo({ y: Math.max(0, top - spaceAbove) }),
    );
  }, []);

  useImperativeHandle(ref, () => ({ scrollToView }));

  useEffect(() => {
    const subscription = Keyboard.addListener('keyboardDidShow', () =>
      scrollToView(TextInput.State.currentlyFocusedInput(), SPACE_ABOVE_FOCUSED_INPUT),
    );
    return () => subscription.remove();
  }, [scrollToView]);

  return (
    <ScrollView ref={scrollRef} tabIndex={0} keyboardShouldPersistTaps="handled">
      <View ref={contentRef} collapsable={false} style={contentStyle}>
        {children}
      </View>
    </ScrollView>
  );
}
