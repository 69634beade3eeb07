import { useRef, useState } from 'react';
import { View } from 'react-native';

import { useSnapshot } from '../../context/InventoryContext';
import { useTranslation } from '../../context/TranslationContext';
import { useCommand } from '../../hooks/useCommand';
import { createShelf } from '../../store/commands/shelfCommands';
import { containerNameSchema } from '../../store/schemas';
import { selectWritableZones } from '../../store/selectors';
import { OWN_ZONE_ID } from '../../utils/records/recordTypes';
import Button from '../Button';
import SegmentedControl from '../SegmentedControl';
import Sheet from '../sheets/Sheet';
import { useSheetForm } from '../sheets/useSheetForm';
import TextField from '../TextField';
import styles from './ShelfFormSheet.styles';

const SCHEMAS = { name: containerNameSchema, locationName: containerNameSchema };
const SUGGESTION_KEYS = ['garage', 'attic', 'basement'];

/**
 * Makes a shelf and, when its name is new, the location. Without `zoneId` the user chooses among
 * the zones that they can write to. Resolves to `{ shelfId, locationId }`.
 */
export default function ShelfFormSheet({ zoneId: fixedZoneId, locationName = '', onClose }) {
  const { t } = useTranslation();
  const snapshot = useSnapshot();
  const runCommand = useCommand();
  const locationInput = useRef(null);
  const writableZones = selectWritableZones(snapshot);
  const [zoneId, setZoneId] = useState(fixedZoneId ?? writableZones[0]?.id ?? OWN_ZONE_ID);

  const form = useSheetForm({
    schemas: SCHEMAS,
    initialValues: { name: '', locationName },
    onClose,
    async onSubmit(values) {
      const { isSaved, result } = await runCommand(createShelf, { ...values, zoneId });
      if (isSaved) onClose(result);
    },
  });

  const existingNames = snapshot.locations
    .filter((location) => location.zoneId === zoneId)
    .map(({ name }) => name);
  const suggestedNames =
    existingNames.length > 0
      ? [...new Set(existingNames)]
      : SUGGESTION_KEYS.map((key) => t(`shelfForm.${key}`));
  const zoneOptions = writableZones.map(({ id, ownerName }) => ({
    value: id,
    label: id === OWN_ZONE_ID ? t('shelfForm.ownZone') : (ownerName ?? t('shelves.shared')),
  }));

  return (
    <Sheet
      title={t('shelfForm.title')}
      onDismiss={form.dismissForm}
      footer={<Button label={t('shelfForm.create')} onPress={form.submitForm} />}
    >
      {!fixedZoneId && zoneOptions.length > 1 && (
        <SegmentedControl
          label={t('shelfForm.zone')}
          options={zoneOptions}
          value={zoneId}
          onChange={setZoneId}
        />
      )}
      <TextField
        autoFocus
        label={t('shelfForm.name')}
        placeholder={t('shelfForm.namePlaceholder')}
        returnKeyType={form.values.locationName ? 'done' : 'next'}
        submitBehavior="submit"
        onSubmitEditing={
          form.values.locationName ? form.submitForm : () => locationInput.current.focus()
        }
        {...form.getFieldProps('name')}
      />
      <View style={styles.location}>
        <TextField
          ref={locationInput}
          label={t('shelfForm.location')}
          placeholder={t('shelfForm.locationPlaceholder')}
          returnKeyType="done"
          submitBehavior="submit"
          onSubmitEditing={form.submitForm}
          {...form.getFieldProps('locationName')}
        />
        <View style={styles.suggestions}>
          {suggestedNames.map((name) => (
            <Button
              key={name}
              isCompact
              variant={name === form.values.locationName ? 'outline' : 'secondary'}
              label={name}
              onPress={() => form.setValue('locationName', name)}
              style={styles.suggestion}
            />
          ))}
        </View>
      </View>
    </Sheet>
  );
}
