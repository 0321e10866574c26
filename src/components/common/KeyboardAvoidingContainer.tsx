/** Shrinks a screen's content so that the keyboard does not cover it. */
import { useRef, useState, type ReactElement, type ReactNode } from 'react';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';

interface KeyboardAvoidingContainerProps {
  children: ReactNode;
}

export default function KeyboardAvoidingContainer({
  children,
}: KeyboardAvoidingContainerProps): ReactElement {
  const containerRef = useRef<View>(null);
  // The header and the offline banner both move the content down the window.
  const [topOffset, setTopOffset] = useState(0);

  function handleLayout(): void {
    containerRef.current?.measureInWindow((_left, top) => setTopOffset(top));
  }

  return (
    <View ref={containerRef} onLayout={handleLayout} style={styles.fill}>
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={topOffset}
        style={styles.fill}
      >
        {children}
      </KeyboardAvoidingView>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
});
