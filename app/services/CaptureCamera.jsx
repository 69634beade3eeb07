import { CameraView } from 'expo-camera';
import { useImperativeHandle, useRef } from 'react';
import { StyleSheet } from 'react-native';

import { createError } from '../utils/errors/createError';

const JPEG_QUALITY = 0.9;

/**
 * The back camera for still photos. It fills its parent and runs for as long as it is mounted.
 *
 * @param {object} props
 * @param {React.Ref<{takePhoto: () => Promise<string>}>} props.ref `takePhoto` resolves to the URI
 *   of a temporary file for PhotoStore.importPhoto, or rejects with the code CAMERA_FAILED.
 * @param {boolean} props.isTorchOn
 * @param {() => void} props.onReady Called once `takePhoto` can be used.
 * @param {(error: Error) => void} props.onUnavailable Called when the camera cannot start.
 */
export default function CaptureCamera({ ref, isTorchOn, onReady, onUnavailable }) {
  const cameraView = useRef(null);

  useImperativeHandle(ref, () => ({
    async takePhoto() {
      try {
        return (await cameraView.current.takePictureAsync({ quality: JPEG_QUALITY })).uri;
      } catch (cause) {
        throw createError('CAMERA_FAILED', `takePictureAsync failed: ${cause.message}`, { cause });
      }
    },
  }));

  return (
    <CameraView
      ref={cameraView}
      facing="back"
      enableTorch={isTorchOn}
      responsiveOrientationWhenOrientationLocked
      onCameraReady={onReady}
      onMountError={({ message }) => onUnavailable(createError('CAMERA_FAILED', message))}
      style={StyleSheet.absoluteFill}
    />
  );
}
