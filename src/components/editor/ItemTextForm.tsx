import { zodResolver } from '@hookform/resolvers/zod';
import { type ReactElement, useEffect } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';

import { itemTextSchema } from '../../domain/checklistItem';
import { t } from '../../i18n/translate';
import { Button } from '../common/Button';
import { FormTextField } from '../common/FormTextField';

// Focusing an input that is still sliding into view makes the sheet jump.
const FOCUS_DELAY_MS = 400;

const formSchema = z.object({ text: itemTextSchema });

interface ItemTextFormProps {
  initialText: string;
  submitLabel: string;
  onSubmit: (text: string) => void;
}

/** The content of the sheet that adds or renames an item. */
export function ItemTextForm({
  initialText,
  submitLabel,
  onSubmit,
}: ItemTextFormProps): ReactElement {
  const { control, handleSubmit, setFocus } = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { text: initialText },
  });
  const submit = (): void => void handleSubmit(({ text }) => onSubmit(text))();

  useEffect(() => {
    const timer = setTimeout(() => setFocus('text'), FOCUS_DELAY_MS);
    return () => clearTimeout(timer);
  }, [setFocus]);

  return (
    <>
      <FormTextField
        control={control}
        name="text"
        label={t('editor.item.text')}
        isInSheet
        multiline
        returnKeyType="done"
        submitBehavior="submit"
        onSubmitEditing={submit}
      />
      <Button label={submitLabel} onPress={submit} />
    </>
  );
}
