import { Fragment, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { applyOpacity, type ColorName } from '@/theme/colors';
import { useTheme } from '@/theme/theme-context';

import { FitText } from './FitText';
import { Column, Row } from './layout';

export interface Stat {
  label: string;
  value: string;
  color?: ColorName;
}

export function StatRow({ stats }: { stats: Stat[] }): ReactNode {
  const { colors } = useTheme();
  const separatorColor = applyOpacity(colors.muted, 0.25);
  return (
    <Row gap="md">
      {stats.map(({ label, value, color }, index) => (
        <Fragment key={label}>
          {index > 0 && <View style={[styles.separator, { backgroundColor: separatorColor }]} />}
          <Column fills accessible role="group" aria-label={`${label}: ${value}`}>
            <FitText variant="metric" color={color} isTabular>
              {value}
            </FitText>
            <FitText variant="caption" color="muted">
              {label}
            </FitText>
          </Column>
        </Fragment>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  separator: { width: 1, alignSelf: 'stretch' },
});
