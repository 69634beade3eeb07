import { useRoute } from '@react-navigation/native';
import uniq from 'lodash/uniq';
import {
  useEffect,
  useEffectEvent,
  useImperativeHandle,
  useMemo,
  useState,
  useSyncExternalStore,
} from 'react';
import { Image, StyleSheet, View } from 'react-native';

import { useMeasuredSize } from '../../app/hooks/useMeasuredSize';
import { createModelRecognizer } from '../../app/services/createModelRecognizer';
import { createError } from '../../app/utils/errors/createError';
import { drawOpenBin } from '../drawings/drawOpenBin';
import { drawTapeLabel } from '../drawings/drawTapeLabel';
import { CAPTURE_SHOTS } from '../scenarios/captureShots';

const BIN_COLOR = '#37566f';
const PHOTO_SIZE = { width: 900, height: 760 };
const MODEL_DELAY_MS = 900;
const SLOW_MODEL_DELAY_MS = 20000;
const MODEL_STATUSES = ['unsupported', 'disabled', 'downloading'];

export const CAPTURE_OPTIONS = [
  {
    name: 'recognition',
    label: 'Item recognition',
    values: ['works', 'secondFails', 'nothing', 'refuses', 'slow', 'offline', ...MODEL_STATUSES],
  },
  { name: 'labelText', label: 'Existing label', values: ['WINTER', 'XMAS', '7', 'unreadable'] },
  { name: 'stillCamera', label: 'Capture camera', values: ['works', 'fails', 'unavailable'] },
];

const waitFor = (durationMs) => new Promise((resolve) => setTimeout(resolve, durationMs));
const getLabelText = (settings) => settings.get('labelText').replace('unreadable', '~~~');
const getShot = (index) => CAPTURE_SHOTS[index % CAPTURE_SHOTS.length];

/** Shows a tub's label on the ReadLabel screen, and elsewhere an open bin that changes per photo. */
export function createPreviewCaptureCamera({ settings }) {
  const subscribe = (listener) => settings.onChange('labelText', listener);
  let photoCount = 0;

  function drawScene({ labelText, shotIndex, size }) {
    if (labelText) return drawTapeLabel({ text: labelText, ...size });
    const { icons } = getShot(shotIndex);
    const allIcons = uniq([...icons, ...getShot(shotIndex + 1).icons]).slice(0, 6);
    return drawOpenBin({ icons: allIcons, color: BIN_COLOR, ...size });
  }

  async function takePhoto(labelText) {
    if (settings.get('stillCamera') === 'fails')
      throw createError('CAMERA_FAILED', 'Option: fails');
    const uri = drawScene({ labelText, shotIndex: photoCount, size: PHOTO_SIZE });
    if (!labelText) photoCount += 1;
    return uri;
  }

  return function PreviewCaptureCamera({ ref, isTorchOn, onReady, onUnavailable }) {
    const isLabel = useRoute().name === 'ReadLabel';
    const labelText = useSyncExternalStore(subscribe, () => isLabel && getLabelText(settings));
    const [viewSize, onLayout] = useMeasuredSize();
    const [shotIndex, setShotIndex] = useState(photoCount);
    const uri = useMemo(() => {
      const height = viewSize && Math.round((PHOTO_SIZE.width * viewSize.height) / viewSize.width);
      return height && drawScene({ labelText, shotIndex, size: { ...PHOTO_SIZE, height } });
    }, [labelText, shotIndex, viewSize]);

    const reportStart = useEffectEvent(() => {
      if (settings.get('stillCamera') !== 'unavailable') onReady();
      else onUnavailable(createError('CAMERA_FAILED', 'Option: unavailable'));
    });
    useEffect(() => reportStart(), []);
    useImperativeHandle(ref, () => ({
      takePhoto: () => takePhoto(labelText).finally(() => setShotIndex(photoCount)),
    }));

    const filter = isTorchOn ? 'brightness(1.3)' : 'none';
    return (
      <View onLayout={onLayout} style={[StyleSheet.absoluteFill, { filter }]}>
        {Boolean(uri) && <Image source={{ uri }} style={StyleSheet.absoluteFill} />}
      </View>
    );
  };
}

/** Stands in for the native modules only, so the app's own prompt, parser and brand check run. */
export function createPreviewRecognizer({ settings, logger }) {
  const fileUris = [];
  function getShotIndex(fileUri) {
    if (!fileUris.includes(fileUri)) fileUris.push(fileUri);
    return fileUris.indexOf(fileUri);
  }

  const itemModel = {
    getModelStatus: async () =>
      MODEL_STATUSES.find((status) => status === settings.get('recognition')) ?? 'available',
    async describeImage(fileUri, prompt) {
      const outcome = settings.get('recognition');
      const shotIndex = getShotIndex(fileUri);
      await waitFor(outcome === 'slow' ? SLOW_MODEL_DELAY_MS : MODEL_DELAY_MS);
      if (outcome === 'offline') throw createError('RECOGNITION_UNREACHABLE', 'Option: offline');
      if (outcome === 'refuses' || (outcome === 'secondFails' && shotIndex === 1)) {
        return 'I’m sorry, but I can’t help with that image.';
      }
      if (outcome === 'nothing') return 'NONE';
      const lines = getShot(shotIndex).rows.map(([english, spanish, ...cells]) =>
        [prompt.includes('Spanish') ? spanish : english, ...cells].join(' | '),
      );
      return ['Here is what the bin holds:', ...lines].join('\n');
    },
  };

  const createTextReader = (getTexts) => async (fileUri) => ({
    imageSize: PHOTO_SIZE,
    lines: getTexts(fileUri).map((text) => ({
      text,
      boundingBox: { x: 200, y: 320, width: 500, height: 120 },
    })),
  });
  const createRecognizer = (getTexts) =>
    createModelRecognizer({ itemModel, readText: createTextReader(getTexts), logger });

  return {
    recognize: createRecognizer((fileUri) => getShot(getShotIndex(fileUri)).packagingTexts)
      .recognize,
    readLabel: createRecognizer(() => [getLabelText(settings)]).readLabel,
  };
}
