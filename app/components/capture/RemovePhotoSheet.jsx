import { useState } from 'react';
import { View } from 'react-native';

import styles from './RemovePhotoSheet.styles';
import { useServices } from '../../context/ServicesContext';
import { useTranslation } from '../../context/TranslationContext';
import Button from '../Button';
import PhotoImage from '../photos/PhotoImage';
import Sheet from '../sheets/Sheet';

/** Shows a draft's photo large enough to judge it. Resolves to true when the user removes it. */
export default function RemovePhotoSheet({ fileRef, onClose }) {
  const { photoStore } = useServices();
  const { t } = useTranslation();
  const [uri] = useState(() => photoStore.getUri(fileRef));

  return (
    <Sheet
      title={t('capture.removePhotoTitle')}
      onDismiss={onClose}
      footer={
        <>
          <Button variant="danger" label={t('capture.removePhoto')} onPress={() => onClose(true)} />
          <Button
            variant="secondary"
            label={t('capture.keepPhoto')}
            onPress={() => onClose(false)}
          />
        </>
      }
    >
      <View style={styles.photo}>
        <PhotoImage uri={uri} />
      </View>
    </Sheet>
  );
}
