import { act, render, screen } from '@testing-library/react-native';
import { Camera, useFrameOutput, VisionCamera } from 'react-native-vision-camera';

import PeekCamera from './PeekCamera';
import { detectLabels } from '../../modules/label-detector';

jest.mock('../../modules/label-detector', () => ({ detectLabels: jest.fn() }));
jest.mock('react-native-vision-camera', () => ({
  Camera: jest.fn(() => null),
  CommonResolutions: {},
  useFrameOutput: jest.fn(),
  VisionCamera: { createDeviceFactory: jest.fn() },
}));
jest.mock('react-native-worklets', () => ({
  ...jest.requireActual('react-native-worklets'),
  createSynchronizable(initialValue) {
    let value = initialValue;
    return {
      getBlocking: () => value,
      setBlocking(nextValue) {
        value = nextValue;
      },
    };
  },
}));

const DETECTIONS = [{ type: 'text', text: 'B014', boundingBox: {} }];

async function renderCamera({ hasDevice = true } = {}) {
  const listeners = {
    onFrame: jest.fn(),
    onReady: jest.fn(),
    onUnavailable: jest.fn(),
    onError: jest.fn(),
  };
  VisionCamera.createDeviceFactory.mockResolvedValue({
    getDefaultCamera: () => (hasDevice ? { hasTorch: true } : undefined),
  });
  detectLabels.mockReset().mockResolvedValue(DETECTIONS);
  render(<PeekCamera isActive isTorchOn {...listeners} />);
  await act(async () => {});
  return listeners;
}

function buildFrame() {
  const plane = { bytesPerRow: 8, getPixelBuffer: () => new ArrayBuffer(32) };
  return { width: 6, height: 4, orientation: 'left', getPlanes: () => [plane], dispose: jest.fn() };
}

function deliverFrames(...frames) {
  const [{ onFrame }] = useFrameOutput.mock.lastCall;
  return act(async () => frames.forEach((frame) => onFrame(frame)));
}

const getCameraProps = () => Camera.mock.lastCall[0];

test('passes the luma plane and its geometry to the detector', async () => {
  await renderCamera();

  await deliverFrames(buildFrame());

  expect(detectLabels).toHaveBeenCalledWith(
    new Uint8Array(32),
    expect.objectContaining({ width: 6, height: 4, bytesPerRow: 8, rotationDegrees: 90 }),
  );
});

test('emits the detections with the size of the upright frame', async () => {
  const { onFrame } = await renderCamera();

  await deliverFrames(buildFrame());

  expect(onFrame).toHaveBeenCalledWith({
    timestamp: expect.any(Number),
    frameSize: { width: 4, height: 6 },
    detections: DETECTIONS,
  });
});

test('disposes of a frame that arrives during a detection, without reading it', async () => {
  await renderCamera();
  const skippedFrame = buildFrame();

  await deliverFrames(buildFrame(), skippedFrame);

  expect(detectLabels).toHaveBeenCalledTimes(1);
  expect(skippedFrame.dispose).toHaveBeenCalled();
});

test('keeps detecting after a detection fails', async () => {
  const { onFrame } = await renderCamera();
  detectLabels.mockRejectedValueOnce(new Error('Vision failed'));
  await deliverFrames(buildFrame());

  await deliverFrames(buildFrame());

  expect(onFrame).toHaveBeenCalledTimes(1);
});

test('reports a device without a back camera', async () => {
  const { onUnavailable } = await renderCamera({ hasDevice: false });

  expect(onUnavailable).toHaveBeenCalled();
});

test('reports a camera that fails to start', async () => {
  const { onUnavailable } = await renderCamera();

  getCameraProps().onError(new Error('Camera is disabled'));

  expect(onUnavailable).toHaveBeenCalled();
});

test('reports a camera that stops with an error', async () => {
  const { onUnavailable } = await renderCamera();
  act(() => getCameraProps().onStarted());

  act(() => {
    getCameraProps().onStopped();
    getCameraProps().onError(new Error('Camera has a fatal error'));
  });

  expect(onUnavailable).toHaveBeenCalled();
});

test('opens a new session when it becomes active again', async () => {
  const listeners = await renderCamera();
  const firstSession = screen.UNSAFE_getByType(Camera);
  screen.rerender(<PeekCamera isActive={false} {...listeners} />);

  screen.rerender(<PeekCamera isActive {...listeners} />);

  expect(screen.UNSAFE_getByType(Camera) === firstSession).toBe(false);
});

test('sets the torch only once the camera runs', async () => {
  await renderCamera();
  const initialTorchMode = getCameraProps().torchMode;

  act(() => getCameraProps().onStarted());

  expect([initialTorchMode, getCameraProps().torchMode]).toEqual([undefined, 'on']);
});
