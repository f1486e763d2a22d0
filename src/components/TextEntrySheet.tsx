import { Button } from './Button';
import { FormTextField } from './FormTextField';
import { Sheet, type SheetProps } from './Sheet';
import type { TextFieldProps } from './TextField';
import { useTextEntry, type TextEntryOptions } from './useTextEntry';

interface TextEntrySheetProps extends TextEntryOptions, Omit<SheetProps, 'onHidden' | 'scroll'> {
  field: Omit<TextFieldProps, 'value' | 'onBlur' | 'error' | 'ref'>;
  submitLabel: string;
}

/** Closes once `onSubmit` resolves. `children` precede the field, and `footer` follows the button. */
export function TextEntrySheet({
  field,
  submitLabel,
  schema,
  savedText,
  onSubmit,
  describeFailure,
  children,
  footer,
  ...sheet
}: TextEntrySheetProps) {
  const { fieldProps, buttonProps, resetText } = useTextEntry({
    schema,
    savedText,
    describeFailure,
    onSubmit: text => onSubmit(text).then(() => sheet.onClose()),
  });
  return (
    <Sheet
      {...sheet}
      onHidden={resetText}
      footer={
        <>
          <Button label={submitLabel} {...buttonProps} />
          {footer}
        </>
      }
    >
      {children}
      <FormTextField {...field} {...fieldProps} />
    </Sheet>
  );
}
