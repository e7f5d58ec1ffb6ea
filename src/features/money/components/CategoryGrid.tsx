import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Field } from '@/components/form/Field';
import { Column, Row } from '@/components/ui/layout';
import { OptionTile } from '@/components/ui/OptionTile';
import type { EntryKind } from '@/db/schema';
import { splitIntoChunks } from '@/lib/collections';

import { getCategoryIcon, getCategoryLabel, PRESET_CATEGORIES } from '../categories';

const RESTING_COLORS = { color: 'text', fill: 'surface', border: 'border' } as const;
const SELECTED_COLORS = { color: 'onPrimary', fill: 'primary', border: 'primary' } as const;
const COLUMN_COUNT = 4;

interface CategoryGridProps {
  kind: EntryKind;
  selectedCategory: string;
  onChange: (category: string) => void;
}

export function CategoryGrid({ kind, selectedCategory, onChange }: CategoryGridProps): ReactNode {
  const { t } = useTranslation();

  function renderTile(category: string): ReactNode {
    const isSelected = category === selectedCategory;
    return (
      <OptionTile
        key={category}
        label={getCategoryLabel(category)}
        icon={getCategoryIcon(category)}
        {...(isSelected ? SELECTED_COLORS : RESTING_COLORS)}
        isSelected={isSelected}
        onPress={() => onChange(category)}
      />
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
