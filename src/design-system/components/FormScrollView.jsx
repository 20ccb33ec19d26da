import {useRef} from 'react';
import {Keyboard, ScrollView, StyleSheet, TextInput, View} from 'react-native';
import {spacing} from '../tokens/layout';

/** A ScrollView that keeps the focused input visible when the keyboard shrinks the viewport. */
export default function FormScrollView({ref, contentStyle, children, ...props}) {
  const ownRef = useRef(null);
  const scrollRef = ref ?? ownRef;
  const contentRef = useRef(null);
  const scrollOffsetRef = useRef(0);

  function revealFocusedInput({nativeEvent}) {
    const viewportHeight = nativeEvent.layout.height;
    const input = Keyboard.isVisible() ? TextInput.State.currentlyFocusedInput() : null;
    input?.measureLayout(contentRef.current, (x, y, width, height) => {
      const requiredOffset = y + height + spacing.xxxl - viewportHeight;
      if (requiredOffset > scrollOffsetRef.current) {
        scrollRef.current?.scrollTo({y: requiredOffset});
      }
    });
  }

  function storeScrollOffset({nativeEvent}) {
    scrollOffsetRef.current = nativeEvent.contentOffset.y;
  }

  return (
    <ScrollView
      ref={scrollRef}
      keyboardShouldPersistTaps="handled"
      scrollEventThrottle={100}
      onScroll={storeScrollOffset}
      onLayout={revealFocusedInput}
      contentContainerStyle={styles.grow}
      {...props}>
      <View ref={contentRef} collapsable={false} style={[styles.grow, contentStyle]}>
        {children}
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  grow: {flexGrow: 1},
});
