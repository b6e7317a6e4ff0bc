import { useEffect, useRef } from 'react';
import { Keyboard, ScrollView, TextInput, View } from 'react-native';

const SPACE_ABOVE_FOCUSED_INPUT = 96;

/** A scroll view that brings the focused input into the area that the keyboard leaves. */
export function FormScrollView({ contentStyle, children }) {
  const scrollRef = useRef(null);
  const contentRef = useRef(null);

  useEffect(() => {
    const subscription = Keyboard.addListener('keyboardDidShow', () => {
      const input = TextInput.State.currentlyFocusedInput();
      if (!input || !contentRef.current.contains(input)) return;
      input.measureLayout(contentRef.current, (_left, top) => {
        scrollRef.current.scrollTo({ y: Math.max(0, top - SPACE_ABOVE_FOCUSED_INPUT) });
      });
    });
    return () => subscription.remove();
  }, []);

  return (
    <ScrollView ref={scrollRef} tabIndex={0} keyboardShouldPersistTaps="handled">
      <View ref={contentRef} collapsable={false} style={contentStyle}>
        {children}
      </View>
    </ScrollView>
  );
}
