import {useEffect, useEffectEvent, useRef} from 'react';
import {Keyboard, ScrollView, StyleSheet, TextInput, View} from 'react-native';
import {sizes, spacing} from '../tokens/layout';

// Leaves room below the focused input for its error, or for a button that follows it.
const CLEARANCE = sizes.button + spacing.xxl;

/** A ScrollView that keeps the focused input and its error clear of the keyboard and the footer. */
export default function FormScrollView({ref, contentStyle, onScroll, children, ...props}) {
  const ownRef = useRef(null);
  const scrollRef = ref ?? ownRef;
  const contentRef = useRef(null);
  const viewportRef = useRef({offset: 0, height: 0});
  const hasFocusRef = useRef(false);

  function revealFocusedInput() {
    if (!hasFocusRef.current || !contentRef.current) {
      return;
    }
    const input = TextInput.State.currentlyFocusedInput();
    input?.measureLayout(contentRef.current, (x, y, width, height) => {
      const requiredOffset = Math.min(y, y + height + CLEARANCE - viewportRef.current.height);
      if (requiredOffset > viewportRef.current.offset) {
        scrollRef.current?.scrollTo({y: requiredOffset});
      }
    });
  }

  const revealOnKeyboard = useEffectEvent(revealFocusedInput);
  useEffect(() => {
    const subscription = Keyboard.addListener('keyboardDidShow', () => revealOnKeyboard());
    return () => subscription.remove();
  }, []);

  function handleLayout({nativeEvent}) {
    viewportRef.current.height = nativeEvent.layout.height;
    revealFocusedInput();
  }

  function handleScroll(event) {
    viewportRef.current.offset = event.nativeEvent.contentOffset.y;
    onScroll?.(event);
  }

  function handleFocusChange(hasFocus) {
    hasFocusRef.current = hasFocus;
    // An input can take the focus before it, or its error, has been laid out.
    requestAnimationFrame(revealFocusedInput);
  }

  return (
    <ScrollView
      ref={scrollRef}
      keyboardShouldPersistTaps="handled"
      scrollEventThrottle={16}
      onScroll={handleScroll}
      onLayout={handleLayout}
      contentContainerStyle={styles.grow}
      {...props}>
      <View
        ref={contentRef}
        collapsable={false}
        onFocus={() => handleFocusChange(true)}
        onBlur={() => handleFocusChange(false)}
        style={[styles.grow, contentStyle]}>
        {children}
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  grow: {flexGrow: 1},
});
