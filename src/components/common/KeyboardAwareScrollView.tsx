/** A ScrollView that keeps its focused text input visible when the keyboard shrinks it. */
import {
  useImperativeHandle,
  useRef,
  type ReactElement,
  type ReactNode,
  type Ref,
} from 'react';
import {
  ScrollView,
  TextInput,
  View,
  type LayoutChangeEvent,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { SPACING } from '../../theme/metrics';

interface KeyboardAwareScrollViewProps {
  children: ReactNode;
  contentStyle?: StyleProp<ViewStyle>;
  ref?: Ref<ScrollView | null>;
}

export default function KeyboardAwareScrollView({
  children,
  contentStyle,
  ref,
}: KeyboardAwareScrollViewProps): ReactElement {
  const scrollRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);
  const viewportRef = useRef({ top: 0, height: 0 });
  useImperativeHandle<ScrollView | null, ScrollView | null>(
    ref,
    () => scrollRef.current,
    [],
  );

  /** iOS does not auto-scroll to a multiline input. An input already below the viewport is ignored. */
  function scrollToFocusedInput(viewportHeight: number): void {
    const viewport = { ...viewportRef.current };
    const input = TextInput.State.currentlyFocusedInput();
    if (!input || !contentRef.current) {
      return;
    }
    input.measureLayout(contentRef.current, (_left, top, _width, height) => {
      const wasVisible = top < viewport.top + viewport.height;
      const minOffset = top + height + SPACING.section - viewportHeight;
      if (wasVisible && viewport.top < minOffset) {
        scrollRef.current?.scrollTo({ y: minOffset, animated: false });
      }
    });
  }

  function handleLayout(event: LayoutChangeEvent): void {
    const { height } = event.nativeEvent.layout;
    scrollToFocusedInput(height);
    viewportRef.current.height = height;
  }

  return (
    <ScrollView
      ref={scrollRef}
      keyboardShouldPersistTaps="handled"
      scrollEventThrottle={16}
      onScroll={event => {
        viewportRef.current.top = event.nativeEvent.contentOffset.y;
      }}
      onLayout={handleLayout}
      onContentSizeChange={() =>
        scrollToFocusedInput(viewportRef.current.height)
      }
    >
      <View ref={contentRef} style={contentStyle}>
        {children}
      </View>
    </ScrollView>
  );
}
