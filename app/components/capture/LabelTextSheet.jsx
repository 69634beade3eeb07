import { View } from 'react-native';

import styles from './LabelTextSheet.styles';
import LabelWarnings from './LabelWarnings';
import { useTranslation } from '../../context/TranslationContext';
import { useCommand } from '../../hooks/useCommand';
import { setBinAlias } from '../../store/commands/binCommands';
import { aliasSchema } from '../../store/schemas';
import Banner from '../Banner';
import Button from '../Button';
import Sheet from '../sheets/Sheet';
import { useSheetForm } from '../sheets/useSheetForm';
import TextField from '../TextField';

const SCHEMAS = { labelAlias: aliasSchema.required('aliasUnreadable') };

/**
 * Confirms or corrects `readText` and saves it as the bin's alias; then it resolves to true.
 * `readText` is empty when the camera read nothing, and undefined when no photo was taken.
 */
export default function LabelTextSheet({ bin, readText, onClose }) {
  const { t } = useTranslation();
  const runCommand = useCommand();
  const isFromPhoto = readText !== undefined;
  const form = useSheetForm({
    schemas: SCHEMAS,
    initialValues: { labelAlias: readText ?? bin.labelAlias ?? '' },
    onClose,
    async onSubmit({ labelAlias }) {
      if ((await runCommand(setBinAlias, { binId: bin.id, labelAlias })).isSaved) onClose(true);
    },
  });

  return (
    <Sheet
      title={t(readText ? 'readLabel.confirmTitle' : 'readLabel.typeTitle')}
      onDismiss={form.dismissForm}
      footer={
        <View style={styles.buttons}>
          {isFromPhoto && (
            <Button
              variant="secondary"
              label={t('readLabel.retake')}
              style={styles.button}
              onPress={form.dismissForm}
            />
          )}
          <Button label={t('common.save')} style={styles.button} onPress={form.submitForm} />
        </View>
      }
    >
      {readText === '' && !form.values.labelAlias && (
        <Banner
          icon="eye-off-outline"
          title={t('readLabel.unreadTitle')}
          message={t('readLabel.unreadMessage')}
        />
      )}
      <TextField
        label={t('alias.field')}
        hint={t('readLabel.fieldHint')}
        autoFocus={!isFromPhoto}
        autoCapitalize="characters"
        autoCorrect={false}
        returnKeyType="done"
        submitBehavior="submit"
        onSubmitEditing={form.submitForm}
        style={styles.input}
        {...form.getFieldProps('labelAlias')}
      />
      <LabelWarnings binId={bin.id} text={form.values.labelAlias} />
    </Sheet>
  );
}
