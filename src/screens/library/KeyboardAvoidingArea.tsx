import { type ReactElement, type ReactNode, useRef, useState } from 'react';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';

/** Keeps its content above the keyboard. */
export function KeyboardAvoidingArea({ children }: { children: ReactNode }): ReactElement {
  const areaRef = useRef<View>(null);
  const [topOffset, setTopOffset] = useState(0);

  // KeyboardAvoidingView assumes that it starts at the top of the window, where a notice may be.
  function measureTopOffset(): void {
    areaRef.current?.measure((_x, _y, _width, _height, _pageX, pageY) => setTopOffset(pageY));
  }

  return (
    <View ref={areaRef} onLayout={measureTopOffset} style={styles.fill}>
      {/* An edge-to-edge Android window does not resize for the keyboard, so both platforms pad. */}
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
