import type { ReactNode } from 'react';
import { type FieldValues, useController } from 'react-hook-form';

import { Chip, ChipScroller } from '../ui/Chip';
import { Column } from '../ui/layout';
import { TextField, type TextFieldProps } from './TextField';

const MAX_SUGGESTION_COUNT = 6;

/** A text field that offers the earlier values which contain what has been typed. */
export function SuggestionField<Values extends FieldValues>({
  suggestions,
  ...fieldProps
}: TextFieldProps<Values> & { suggestions: string[] }): ReactNode {
  const { field } = useController({ control: fieldProps.control, name: fieldProps.name });
  const searchText = String(field.value).trim().toLowerCase();
  const matches = suggestions.includes(field.value)
    ? []
    : suggestions.filter((suggestion) => suggestion.toLowerCase().includes(searchText));
  return (
    <Column gap="sm">
      <TextField {...fieldProps} />
      {matches.length > 0 && (
        <ChipScroller>
          {matches.slice(0, MAX_SUGGESTION_COUNT).map((suggestion) => (
            <Chip
              key={suggestion}
              label={suggestion}
              accessibleName={`${fieldProps.label}: ${suggestion}`}
              onPress={() => field.onChange(suggestion)}
            />
          ))}
        </ChipScroller>
      )}
    </Column>
  );
}
