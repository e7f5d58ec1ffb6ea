import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Field } from '@/components/form/Field';
import { FitText } from '@/components/ui/FitText';
import { Icon } from '@/components/ui/Icon';
import { Column, Row } from '@/components/ui/layout';
import { Touchable } from '@/components/ui/Touchable';
import type { EntryKind } from '@/db/schema';
import { splitIntoChunks } from '@/lib/collections';
import { useTheme } from '@/theme/theme-context';
import { RADII, SIZES, SPACING } from '@/theme/tokens';

import { getCategoryIcon, getCategoryLabel, PRESET_CATEGORIES } from '../categories';

const COLUMN_COUNT = 4;

interface CategoryGridProps {
  kind: EntryKind;
  selectedCategory: string;
  onChange: (category: string) => void;
}

export function CategoryGrid({ kind, selectedCategory, onChange }: CategoryGridProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();

  function renderTile(category: string): ReactNode {
    const isSelected = category === selectedCategory;
    const contentColor = isSelected ? 'onPrimary' : 'text';
    const colorStyle = isSelected
      ? { backgroundColor: colors.primary, borderColor: colors.primary }
      : { backgroundColor: colors.surface, borderColor: colors.border };
    return (
      <Touchable
        key={category}
        role="radio"
        aria-checked={isSelected}
        onPress={() => onChange(category)}
        style={[styles.tile, colorStyle]}
      >
        <Icon name={getCategoryIcon(category)} color={contentColor} />
        <FitText variant="smallLabel" color={contentColor} isCentered>
          {getCategoryLabel(category)}
        </FitText>
      </Touchable>
    );
  }

  return (
    <Field label={t('money.category')}>
      <Column gap="sm" role="radiogroup" aria-label={t('money.category')}>
        {splitIntoChunks(PRESET_CATEGORIES[kind], COLUMN_COUNT).map((categories, index) => (
          <Row key={index}>{categories.map(renderTile)}</Row>
        ))}
      </Column>
    </Field>
  );
}

const styles = StyleSheet.create({
  tile: {
    flex: 1,
    minHeight: SIZES.control + SPACING.md,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs,
    padding: SPACING.xs,
    borderRadius: RADII.control,
    borderWidth: 1,
  },
});
