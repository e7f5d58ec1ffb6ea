import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { StackHeader } from './headers';
import { Screen } from './Screen';
import { EmptyState } from './states';

export function MissingRecordScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen header={<StackHeader title="" />}>
      <EmptyState
        icon="trash-outline"
        title={t('common.missingRecordTitle')}
        hint={t('common.missingRecordHint')}
      />
    </Screen>
  );
}
