import { useRef } from 'react';
import { View } from 'react-native';

import { useTranslation } from '../../context/TranslationContext';
import { brandSchema, itemNameSchema, quantitySchema } from '../../store/schemas';
import Button from '../Button';
import Sheet from '../sheets/Sheet';
import { useSheetForm } from '../sheets/useSheetForm';
import TextField from '../TextField';
import styles from './ItemFormSheet.styles';

const SCHEMAS = { name: itemNameSchema, brand: brandSchema, quantity: quantitySchema };

/** `onSave({ name, brand, quantity })` resolves to `{ isSaved }`. `onDelete` is optional. */
export default function ItemFormSheet({ item, onSave, onDelete, onClose }) {
  const { t } = useTranslation();
  const brandInput = useRef(null);
  const quantityInput = useRef(null);
  const form = useSheetForm({
    schemas: SCHEMAS,
    initialValues: { name: item.name, brand: item.brand ?? '', quantity: String(item.quantity) },
    onClose,
    async onSubmit(content) {
      if ((await onSave(content)).isSaved) onClose();
    },
  });

  function deleteItem() {
    onClose();
    onDelete();
  }

  return (
    <Sheet
      title={t('editor.itemTitle')}
      onDismiss={form.dismissForm}
      footer={
        <View style={styles.row}>
          {onDelete && <Button variant="danger" label={t('common.delete')} onPress={deleteItem} />}
          <Button label={t('common.done')} onPress={form.submitForm} style={styles.wide} />
        </View>
      }
    >
      <TextField
        autoFocus
        label={t('editor.name')}
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => brandInput.current.focus()}
        {...form.getFieldProps('name')}
      />
      <View style={styles.row}>
        <TextField
          ref={brandInput}
          label={t('editor.brand')}
          placeholder={t('common.optional')}
          autoCapitalize="words"
          returnKeyType="next"
          submitBehavior="submit"
          onSubmitEditing={() => quantityInput.current.focus()}
          containerStyle={styles.wide}
          {...form.getFieldProps('brand')}
        />
        <TextField
          ref={quantityInput}
          selectTextOnFocus
          label={t('editor.quantity')}
          inputMode="numeric"
          onSubmitEditing={form.submitForm}
          containerStyle={styles.narrow}
          {...form.getFieldProps('quantity')}
        />
      </View>
    </Sheet>
  );
}
