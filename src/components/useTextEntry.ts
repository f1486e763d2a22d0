import { joiResolver } from '@hookform/resolvers/joi';
import Joi from 'joi';
import { useForm } from 'react-hook-form';
import { describeError } from '../api/errors';

export interface TextEntryOptions {
  schema: Joi.AnySchema<string>;
  savedText?: string;
  /** Receives the schema's output. A rejection shows under the field, which keeps its text. */
  onSubmit: (text: string) => Promise<unknown>;
  describeFailure?: (error: unknown) => string;
}

/** A form with one field. Spread `fieldProps` on a `FormTextField`. */
export function useTextEntry({
  schema,
  savedText = '',
  onSubmit,
  describeFailure = describeError,
}: TextEntryOptions) {
  const { control, handleSubmit, setError, reset, formState } = useForm({
    values: { text: savedText },
    resolver: joiResolver(Joi.object<{ text: string }>({ text: schema })),
  });
  const { isSubmitting } = formState;
  const submitText = handleSubmit(({ text }) =>
    onSubmit(text).catch(error => setError('text', { message: describeFailure(error) })),
  );
  const onSubmitEditing = () => void (isSubmitting || submitText());
  return {
    fieldProps: { control, name: 'text', enterKeyHint: 'done', onSubmitEditing } as const,
    buttonProps: { loading: isSubmitting, onPress: submitText },
    resetText: () => reset(),
  };
}
