import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { BackHandler } from 'react-native';

import { playSelectionHaptic } from '@/components/ui/haptics';
import { useDatabaseMutation } from '@/db/query-hooks';
import type { ShiftType } from '@/db/schema';
import type { IsoDate } from '@/lib/dates';

import { assignShift, type ShiftAssignment } from '../schedule-repository';

export interface FillMode {
  /** The type that a tapped day gets. Null while the mode is off. */
  fillType: ShiftType | null;
  changeCount: number;
  setFillType: (type: ShiftType) => void;
  fillDate: (date: IsoDate) => void;
  undoLastChange: () => void;
  exitMode: () => void;
}

export function useFillMode(): FillMode {
  const [fillType, setFillType] = useState<ShiftType | null>(null);
  const [undoStack, setUndoStack] = useState<ShiftAssignment[]>([]);
  const { mutate, mutateAsync } = useDatabaseMutation(assignShift);

  const exitMode = useCallback(() => {
    setFillType(null);
    setUndoStack([]);
  }, []);

  const fillDate = useCallback(
    (date: IsoDate) => {
      playSelectionHaptic();
      mutateAsync({ date, type: fillType }).then(
        (undoAssignment) => {
          if (undoAssignment.type !== fillType) setUndoStack((stack) => [...stack, undoAssignment]);
        },
        // The query client reports the failure, and there is nothing to undo.
        () => undefined,
      );
    },
    [fillType, mutateAsync],
  );

  // Leaving the tab or pressing Android's Back ends the mode, so a later tap changes no day.
  const isActive = fillType !== null;
  useFocusEffect(
    useCallback(() => {
      if (!isActive) return;
      const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
        exitMode();
        return true;
      });
      return () => {
        subscription.remove();
        exitMode();
      };
    }, [exitMode, isActive]),
  );

  function undoLastChange(): void {
    const undoAssignment = undoStack.at(-1);
    if (!undoAssignment) return;
    setUndoStack(undoStack.slice(0, -1));
    mutate(undoAssignment);
  }

  return {
    fillType,
    changeCount: undoStack.length,
    setFillType,
    fillDate,
    undoLastChange,
    exitMode,
  };
}
