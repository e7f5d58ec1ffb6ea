import type { ReactNode } from 'react';

import { FitText } from '@/components/ui/FitText';
import { Column } from '@/components/ui/layout';
import { useFormatter } from '@/i18n/formatter-context';

/** The dominant figure of a hero card. A loss is red as well as signed. */
export function NetFigure({ label, netCents }: { label: string; netCents: number }): ReactNode {
  const value = useFormatter().formatMoney(netCents);
  return (
    <Column accessible role="group" aria-label={`${label}: ${value}`}>
      <FitText variant="display" color={netCents < 0 ? 'expense' : 'text'} isTabular>
        {value}
      </FitText>
    </Column>
  );
}
