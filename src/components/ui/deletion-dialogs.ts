import { useTranslation } from 'react-i18next';

import { useConfirm } from './ConfirmDialog';

/** Asks before an irreversible deletion, and resolves with whether the driver agreed. */
export function useConfirmDeletion(): (title: string, message?: string) => Promise<boolean> {
  const { t } = useTranslation();
  const confirm = useConfirm();
  return async (title, message = t('common.cannotUndo')) => {
    const choices = [{ value: true, label: t('common.delete'), variant: 'destructive' as const }];
    return (await confirm({ title, message, choices })) === true;
  };
}

interface LinkedRecordTexts {
  question: string;
  deleteLabel: string;
  keepLabel: string;
}

type LinkedChoice = 'deleteLinked' | 'keepLinked';

/** The same for a record that may have a linked entry. Resolves with null if the driver cancels. */
export function useConfirmLinkedDeletion(): (
  title: string,
  linkedTexts: LinkedRecordTexts | null,
) => Promise<LinkedChoice | null> {
  const confirm = useConfirm();
  const confirmDeletion = useConfirmDeletion();
  return async (title, linkedTexts) => {
    if (linkedTexts === null) return (await confirmDeletion(title)) ? 'keepLinked' : null;
    return confirm<LinkedChoice>({
      title,
      message: linkedTexts.question,
      choices: [
        { value: 'deleteLinked', label: linkedTexts.deleteLabel, variant: 'destructive' },
        { value: 'keepLinked', label: linkedTexts.keepLabel, variant: 'destructive' },
      ],
    });
  };
}
