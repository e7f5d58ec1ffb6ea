import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/ui/Banner';

import type { Exporter } from '../hooks/use-exporter';

export function ExportFailureBanner({
  exporter: { failure },
  message,
}: {
  exporter: Exporter;
  message?: string;
}): ReactNode {
  const { t } = useTranslation();
  if (!failure) return null;
  return (
    <Banner
      tone="error"
      message={message ?? t('exporting.failed')}
      actions={[{ label: t('common.retry'), onPress: failure.retry }]}
    />
  );
}
