import {
  BottomSheetBackdrop,
  type BottomSheetBackdropProps,
  type BottomSheetBackgroundProps,
  BottomSheetModal,
  BottomSheetScrollView,
} from '@gorhom/bottom-sheet';
import { type ReactNode, useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { BackHandler, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useTheme } from '@/theme/theme-context';
import { RADII, SIZES, SPACING } from '@/theme/tokens';

import { AppText } from './AppText';
import { Column, Row } from './layout';

interface BottomSheetProps {
  title: string;
  subtitle?: string;
  /** A control beside the title. */
  action?: ReactNode;
  /** Called after a drag down, a tap on the backdrop or Android's Back. */
  onClose: () => void;
  children: ReactNode;
}

/** A modal sheet that is open while it is mounted. */
export function BottomSheet(props: BottomSheetProps): ReactNode {
  const { title, subtitle, action, onClose, children } = props;
  const insets = useSafeAreaInsets();
  const modalRef = useRef<BottomSheetModal>(null);

  useEffect(() => {
    modalRef.current?.present();
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      modalRef.current?.dismiss();
      return true;
    });
    return () => subscription.remove();
  }, []);

  return (
    <BottomSheetModal
      ref={modalRef}
      // An unmounted sheet reports its dismissal after the animation, when another may be open.
      onDismiss={() => modalRef.current && onClose()}
      topInset={insets.top}
      backdropComponent={Backdrop}
      backgroundComponent={Background}
      handleComponent={Handle}
      // An accessible container would hide the sheet's controls from VoiceOver.
      accessible={false}
      accessibilityRole="none"
      accessibilityLabel={null}
    >
      <BottomSheetScrollView>
        <Column
          gap="md"
          role="dialog"
          aria-modal
          aria-label={title}
          style={[styles.content, { paddingBottom: SPACING.lg + insets.bottom }]}
        >
          <Row gap="md">
            <Column fills>
              <AppText variant="metric" role="heading">
                {title}
              </AppText>
              {subtitle !== undefined && (
                <AppText variant="caption" color="muted" aria-live="polite">
                  {subtitle}
                </AppText>
              )}
            </Column>
            {action}
          </Row>
          {children}
        </Column>
      </BottomSheetScrollView>
    </BottomSheetModal>
  );
}

function Backdrop(props: BottomSheetBackdropProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <BottomSheetBackdrop
      {...props}
      appearsOnIndex={0}
      disappearsOnIndex={-1}
      opacity={1}
      style={[props.style, { backgroundColor: colors.backdrop }]}
      accessibilityLabel={t('common.close')}
    />
  );
}

function Background({ style }: BottomSheetBackgroundProps): ReactNode {
  const { colors } = useTheme();
  return <View style={[style, styles.background, { backgroundColor: colors.surface }]} />;
}

function Handle(): ReactNode {
  const { colors } = useTheme();
  return <View style={[styles.handle, { backgroundColor: colors.border }]} />;
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: SPACING.lg },
  background: { borderTopLeftRadius: RADII.sheet, borderTopRightRadius: RADII.sheet },
  handle: {
    alignSelf: 'center',
    width: SIZES.tile,
    height: SPACING.xs,
    marginVertical: SPACING.md,
    borderRadius: RADII.pill,
  },
});
