import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

import MicrophoneDrawing from './MicrophoneDrawing';
import { useServices } from '../../context/ServicesContext';
import { useToast } from '../../context/ToastContext';
import { useTranslation } from '../../context/TranslationContext';
import Button from '../Button';
import FindState from './FindState';

/** Says why voice search ended without a query. Typing is always offered. */
export default function VoiceErrorState({ error, onRetry, onDownload, onType }) {
  const { t } = useTranslation();
  const { linking } = useServices();
  const { showError } = useToast();

  const retryAction = { label: t('common.tryAgain'), onPress: onRetry };
  const actionsByCode = {
    MICROPHONE_DENIED: {
      label: t('common.openSettings'),
      onPress: () => linking.openSettings().catch(showError),
    },
    NO_SPEECH: retryAction,
    SPEECH_FAILED: retryAction,
    SPEECH_MODEL_MISSING: { label: t('voice.download'), onPress: onDownload },
    SPEECH_UNSUPPORTED: null,
  };
  const code = error.code in actionsByCode ? error.code : 'SPEECH_FAILED';
  const action = actionsByCode[code];
  const title = t(`voice.errorTitles.${code}`);

  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(title);
  }, [title]);

  return (
    <FindState
      drawing={<MicrophoneDrawing isOff={code !== 'NO_SPEECH'} />}
      title={title}
      message={t(`errors.${code}`)}
    >
      {action && <Button {...action} />}
      <Button
        variant={action ? 'secondary' : 'primary'}
        label={t('voice.typeInstead')}
        onPress={onType}
      />
    </FindState>
  );
}
