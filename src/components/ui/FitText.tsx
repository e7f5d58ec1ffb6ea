import { type ReactNode, useRef, useState } from 'react';
import { type LayoutChangeEvent, StyleSheet, View } from 'react-native';

import { AppText, type AppTextProps } from './AppText';

interface FitTextProps extends Omit<AppTextProps, 'style'> {
  isCentered?: boolean;
  isTabular?: boolean;
}

/** Wider than any single line, so that the text is measured without wrapping. */
const MEASURING_WIDTH = 1200;

/**
 * One line that shrinks to the width of its parent instead of wrapping or clipping. The parent
 * must give it a width. `adjustsFontSizeToFit` does not work with a fixed `lineHeight`.
 */
export function FitText({ isCentered, isTabular, ...textProps }: FitTextProps): ReactNode {
  const widths = useRef({ container: 0, text: 0 });
  const [scale, setScale] = useState(1);

  function handleLayout(part: 'container' | 'text', event: LayoutChangeEvent): void {
    widths.current[part] = event.nativeEvent.layout.width;
    const { container, text } = widths.current;
    if (container > 0 && text > 0) setScale(Math.min(1, container / text));
  }

  return (
    <View
      style={[styles.container, isCentered && styles.centered]}
      onLayout={(event) => handleLayout('container', event)}
    >
      <View style={[styles.measuringArea, isCentered && styles.centered]}>
        <AppText
          {...textProps}
          onLayout={(event) => handleLayout('text', event)}
          style={[
            isTabular && styles.tabular,
            { transform: [{ scale }], transformOrigin: isCentered ? 'center' : 'left' },
          ]}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { width: '100%', overflow: 'hidden' },
  measuringArea: { width: MEASURING_WIDTH, alignItems: 'flex-start' },
  centered: { alignItems: 'center' },
  tabular: { fontVariant: ['tabular-nums'] },
});
