import { useEffect, useRef } from 'react';
import { Keyboard, TextInput } from 'react-native';
import { ScrollBody } from '../layout/ScreenBody';

const SPACE_ABOVE_FIELD = 72;

/** A ScrollBody that brings the focused field into the space that the keyboard leaves. */
export function FormBody({ children }) {
  const scrollRef = useRef(null);

  useEffect(() => {
    const subscription = Keyboard.addListener('keyboardDidShow', () => {
      const scrollView = scrollRef.current;
      TextInput.State.currentlyFocusedInput()?.measureLayout(
        scrollView.getInnerViewRef(),
        (_, fieldTop) =>
          scrollView.scrollTo({ y: Math.max(fieldTop - SPACE_ABOVE_FIELD, 0) }),
      );
    });
    return () => subscription.remove();
  }, []);

  return <ScrollBody ref={scrollRef}>{children}</ScrollBody>;
}
