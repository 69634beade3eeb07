import { useNavigation } from '@react-navigation/native';

import IntroDrawing from './IntroDrawing';
import { useTranslation } from '../../context/TranslationContext';
import { showTab } from '../../navigation/actions';
import Button from '../Button';
import CameraAccessState from '../camera/CameraAccessState';
import EmptyState from '../EmptyState';
import Screen from '../Screen';

/** Peek without a camera. `reason` 'undetermined' is the first run, which introduces the app. */
export default function PeekAccessState({
  reason,
  isCompact,
  footer,
  onRequestPermission,
  onRetry,
}) {
  const { t } = useTranslation();
  const navigation = useNavigation();

  const shelvesButton = (
    <Button
      variant={reason === 'unavailable' ? 'primary' : 'plain'}
      label={t('peek.openShelves')}
      onPress={() => showTab(navigation, 'Shelves')}
    />
  );

  return (
    <Screen footer={footer}>
      {reason === 'undetermined' ? (
        <EmptyState
          drawing={!isCompact && <IntroDrawing />}
          title={t('peek.intro.title')}
          message={t('peek.intro.message')}
        >
          <Button label={t('common.continue')} onPress={onRequestPermission} />
          {shelvesButton}
        </EmptyState>
      ) : (
        <CameraAccessState reason={reason} message={t(`peek.access.${reason}`)}>
          {shelvesButton}
          {reason === 'unavailable' && (
            <Button variant="plain" label={t('common.tryAgain')} onPress={onRetry} />
          )}
        </CameraAccessState>
      )}
    </Screen>
  );
}
