import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { SPACING } from '@/theme/tokens';

import { AppText } from './AppText';
import { Card, HeadingRow } from './Card';
import { Icon, type IconName } from './Icon';
import { Column, Row } from './layout';

interface SectionProps {
  title: string;
  trailing?: ReactNode;
  children: ReactNode;
}

export function Section({ title, trailing, children }: SectionProps): ReactNode {
  return (
    <Column gap="md" style={styles.section}>
      <HeadingRow title={title} trailing={trailing} />
      {children}
    </Column>
  );
}

/** The small caption above a group of rows, with an optional figure at its end. */
export function GroupLabel({ title, value }: { title: string; value?: string }): ReactNode {
  return (
    <Row style={styles.section}>
      <AppText variant="caption" color="muted" role="heading" style={styles.fill}>
        {title}
      </AppText>
      {value !== undefined && (
        <AppText variant="caption" color="muted">
          {value}
        </AppText>
      )}
    </Row>
  );
}

/** The empty state of a section whose heading already holds the Add button. */
export function HintCard({ icon, hint }: { icon: IconName; hint: string }): ReactNode {
  return (
    <Card>
      <Row gap="md">
        <Icon name={icon} color="muted" />
        <AppText color="muted" style={styles.fill}>
          {hint}
        </AppText>
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  section: { marginTop: SPACING.xs },
  fill: { flex: 1 },
});
