import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { useConfirm } from '@/components/ui/ConfirmDialog';
import type { Workday } from '@/db/schema';
import { useSession } from '@/features/auth/session-context';
import { FinishPrompt } from '@/features/workday/components/FinishPrompt';
import { useFinishWorkday } from '@/features/workday/hooks/use-finish-workday';
import type { UnfinishedWorkday } from '@/features/workday/unfinished-workday';
import { useServices } from '@/services/services-context';
import { useTheme } from '@/theme/theme-context';
import { RADII, SIZES, SPACING } from '@/theme/tokens';

export function FinishButton({ workday }: { workday: Workday }): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { clock } = useServices();
  const { deviceId } = useSession();
  const confirm = useConfirm();
  const finishWorkday = useFinishWorkday();
  const [remoteWorkday, setRemoteWorkday] = useState<UnfinishedWorkday | null>(null);

  async function confirmFinish(): Promise<void> {
    if (workday.deviceId !== deviceId) {
      setRemoteWorkday({ workday, reason: 'recordedElsewhere', latestEndTime: clock.getTime() });
      return;
    }
    const isConfirmed = await confirm({
      title: t('home.finishTitle'),
      message: t('home.finishMessage'),
      choices: [{ value: true, label: t('home.finishConfirm') }],
      cancelLabel: t('home.keepDriving'),
    });
    if (isConfirmed) finishWorkday({ workday });
  }

  return (
    <View style={[styles.container, { backgroundColor: colors.background }]}>
      <Button
        label={t('home.finish')}
        variant="inverse"
        icon="stop"
        onPress={() => void confirmFinish()}
        style={styles.button}
      />
      {remoteWorkday && (
        <FinishPrompt unfinishedWorkday={remoteWorkday} onClose={() => setRemoteWorkday(null)} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  // Replaces the content's bottom padding, so that the gap above the button stays while scrolling.
  container: { marginTop: -SPACING.lg, paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md },
  button: { minHeight: SIZES.control + SPACING.md, borderRadius: RADII.card },
});
