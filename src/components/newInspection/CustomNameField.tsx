import { type ReactElement, useMemo } from 'react';

import type { Portfolio } from '../../domain/portfolio';
import type { Region } from '../../domain/region';
import { listCustomNames } from '../../domain/subjectDefaults';
import { t } from '../../i18n/translate';
import { Card } from '../common/Card';
import { Chip, ChipGroup } from '../common/Chip';
import { TextField } from '../common/TextField';

interface CustomNameFieldProps {
  portfolio: Portfolio;
  region: Region;
  value: string;
  onChange: (name: string) => void;
  error?: string;
}

export function CustomNameField({
  portfolio,
  region,
  value,
  onChange,
  error,
}: CustomNameFieldProps): ReactElement {
  const names = useMemo(() => listCustomNames(portfolio, region), [portfolio, region]);
  return (
    <Card>
      <TextField
        label={t('newInspection.customName')}
        placeholder={t('newInspection.customNamePlaceholder')}
        value={value}
        onChangeText={onChange}
        error={error}
      />
      <ChipGroup>
        {names.map((name) => (
          <Chip
            key={name}
            role="radio"
            label={name}
            isSelected={name === value.trim()}
            onPress={() => onChange(name)}
          />
        ))}
      </ChipGroup>
    </Card>
  );
}
