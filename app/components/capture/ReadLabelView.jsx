import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';

import CameraFrame from './CameraFrame';
import CameraHeader from './CameraHeader';
import CameraLayout from './CameraLayout';
import CameraTips from './CameraTips';
import LabelTextSheet from './LabelTextSheet';
import styles from './ReadLabelView.styles';
import ShutterBar from './ShutterBar';
import TypeButton from './TypeButton';
import { useServices } from '../../context/ServicesContext';
import { useOpenSheet } from '../../context/SheetContext';
import { useToast } from '../../context/ToastContext';
import { useTranslation } from '../../context/TranslationContext';
import { useStillCamera } from '../../hooks/useStillCamera';
import { removePhotoFile } from '../../store/drafts/removePhotoFile';
import Button from '../Button';

const TIP_ICONS = { close: 'scan-outline', light: 'sunny-outline', letters: 'text-outline' };

export default function ReadLabelView({ bin }) {
  const navigation = useNavigation();
  const { photoStore, recognizer, logger } = useServices();
  const openSheet = useOpenSheet();
  const { showToast } = useToast();
  const { t } = useTranslation();

  /** `readText` is what the camera read, and undefined when the user chose to type. */
  async function confirmText(readText) {
    if (!(await openSheet(LabelTextSheet, { bin, readText }))) return;
    showToast({ message: t('readLabel.saved') });
    navigation.goBack();
  }

  /** The photo is imported only to turn it upright; it is not kept. */
  async function readLabelText(sourceUri) {
    const fileRef = await photoStore.importPhoto(sourceUri);
    try {
      return (await recognizer.readLabel(photoStore.getUri(fileRef))).text;
    } catch (error) {
      logger.warn('Reading the label failed', error);
      return '';
    } finally {
      await removePhotoFile({ photoStore, logger }, fileRef);
    }
  }

  const camera = useStillCamera(async (sourceUri) => {
    const text = await readLabelText(sourceUri);
    // The shutter is free again while the sheet is open.
    if (navigation.isFocused()) confirmText(text);
  });
  const typeText = () => confirmText(undefined);

  const typeButton = <TypeButton camera={camera} onPress={typeText} />;
  return (
    <CameraLayout
      header={
        <CameraHeader
          title={t('readLabel.title')}
          bin={{ code: bin.code }}
          camera={camera}
          onClose={navigation.goBack}
        />
      }
      viewfinder={
        <CameraFrame
          camera={camera}
          notice={t(camera.isBusy ? 'readLabel.reading' : 'readLabel.aim')}
          accessMessage={t('readLabel.accessMessage')}
        >
          <View style={styles.targetArea}>
            <View style={styles.target} />
          </View>
        </CameraFrame>
      }
      details={<CameraTips scope="readLabel.tips" iconsByKey={TIP_ICONS} />}
      controls={
        camera.blockedReason ? (
          <Button variant="secondary" label={t('readLabel.typeLabel')} onPress={typeText} />
        ) : (
          <ShutterBar camera={camera} right={typeButton} />
        )
      }
    />
  );
}
