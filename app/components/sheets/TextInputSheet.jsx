import { useTranslation } from '../../context/TranslationContext';
import Button from '../Button';
import TextField from '../TextField';
import Sheet from './Sheet';
import { useSheetForm } from './useSheetForm';

/**
 * Asks for one text. `onSave(value)` resolves to `{ isSaved }`, as runCommand does; the sheet stays
 * open, with the text, until it is saved, and then resolves to true. `getHint(text)` gives a note
 * to show under the field.
 */
export default function TextInputSheet({
  title,
  subtitle,
  label,
  schema,
  initialValue = '',
  saveLabel,
  inputProps,
  getHint,
  onSave,
  onClose,
}) {
  const { t } = useTranslation();
  const form = useSheetForm({
    schemas: { text: schema },
    initialValues: { text: initialValue },
    onClose,
    async onSubmit({ text }) {
      if ((await onSave(text)).isSaved) onClose(true);
    },
  });

  return (
    <Sheet
      title={title}
      subtitle={subtitle}
      onDismiss={form.dismissForm}
      footer={<Button label={saveLabel ?? t('common.save')} onPress={form.submitForm} />}
    >
      <TextField
        autoFocus
        label={label}
        hint={getHint?.(form.values.text)}
        returnKeyType="done"
        submitBehavior="submit"
        onSubmitEditing={form.submitForm}
        {...inputProps}
        {...form.getFieldProps('text')}
      />
    </Sheet>
  );
}
