import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { TextButton } from '../ui/Button';
import { InputBox } from './InputBox';

const MAX_SEARCH_LENGTH = 120;

interface SearchBoxProps {
  label: string;
  value: string;
  onChange: (value: string) => void;
}

export function SearchBox({ label, value, onChange }: SearchBoxProps): ReactNode {
  const { t } = useTranslation();
  return (
    <InputBox
      icon="search"
      aria-label={label}
      placeholder={label}
      value={value}
      onChangeText={onChange}
      maxLength={MAX_SEARCH_LENGTH}
      autoCorrect={false}
      enterKeyHint="search"
      trailing={
        value !== '' && <TextButton label={t('common.clear')} onPress={() => onChange('')} />
      }
    />
  );
}
