import { joiResolver } from '@hookform/resolvers/joi';
import type { UseMutationResult } from '@tanstack/react-query';
import Joi from 'joi';
import { useForm } from 'react-hook-form';
import { describeError } from '../../api/errors';
import { Button } from '../../components/Button';
import { FormTextField } from '../../components/FormTextField';
import { Sheet, type SheetProps } from '../../components/Sheet';
import type { TextFieldProps } from '../../components/TextField';

interface TextEntrySheetProps extends Pick<SheetProps, 'visible' | 'onClose' | 'title'> {
  field: Omit<TextFieldProps, 'value' | 'onBlur' | 'error' | 'ref'>;
  schema: Joi.AnySchema<string>;
  savedText?: string;
  submitLabel: string;
  mutation: UseMutationResult<unknown, Error, string>;
}

/** A form with one field. It closes after a save, and otherwise keeps what was typed. */
export function TextEntrySheet({
  field,
  schema,
  savedText = '',
  submitLabel,
  mutation,
  ...sheet
}: TextEntrySheetProps) {
  const { control, handleSubmit, setError } = useForm<{ text: string }>({
    values: { text: savedText },
    resolver: joiResolver(Joi.object({ text: schema })),
  });
  const submit = handleSubmit(({ text }) =>
    mutation.mutate(text, {
      onSuccess: sheet.onClose,
      onError: error => setError('text', { message: describeError(error) }),
    }),
  );
  return (
    <Sheet
      {...sheet}
      footer={<Button label={submitLabel} loading={mutation.isPending} onPress={submit} />}
    >
      <FormTextField
        {...field}
        control={control}
        name="text"
        enterKeyHint="done"
        onSubmitEditing={() => submit()}
      />
    </Sheet>
  );
}
