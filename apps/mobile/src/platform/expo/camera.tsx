import { CameraView, Camera as ExpoCamera } from 'expo-camera';
import { type ReactElement, useImperativeHandle, useRef } from 'react';
import { StyleSheet } from 'react-native';
import type { Camera, ViewfinderProps } from '../media-adapters';

function Viewfinder({ ref, isTorchOn, onReady, onError }: ViewfinderProps): ReactElement {
  const cameraRef = useRef<CameraView>(null);
  useImperativeHandle(ref, () => ({
    async capturePhoto() {
      if (!cameraRef.current) throw new Error('CameraView is not mounted');
      return (await cameraRef.current.takePictureAsync({ quality: 1 })).uri;
    },
  }));

  return (
    <CameraView
      ref={cameraRef}
      ratio="4:3"
      enableTorch={isTorchOn}
      // The app is locked to portrait, but a photo taken sideways must be upright.
      responsiveOrientationWhenOrientationLocked
      onCameraReady={onReady}
      onMountError={({ message }) => onError(new Error(message))}
      style={StyleSheet.absoluteFill}
    />
  );
}

export const camera: Camera = {
  requestPermission: async () => (await ExpoCamera.requestCameraPermissionsAsync()).granted,
  Viewfinder,
};
