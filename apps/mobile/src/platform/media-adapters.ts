import type { ComponentType, Ref } from 'react';

/** A file in the cache directory. Not every document provider reports a `mime`. */
export interface PickedFile {
  uri: string;
  fileName: string;
  mime: string | null;
}

/** Each method resolves to no files when the user cancels. */
export interface FilePicker {
  pickPhotos(maxCount: number): Promise<PickedFile[]>;
  pickDocuments(mimes: string[]): Promise<PickedFile[]>;
  /** Returns, once, the photos that were picked after Android had ended the app behind the picker. */
  takeUndeliveredPhotos(): Promise<PickedFile[]>;
}

export interface ImageSize {
  width: number;
  height: number;
}

export interface JpegOptions {
  /** Receives the size in pixels of the upright source image. */
  calculateSize: (sourceSize: ImageSize) => ImageSize;
  /** From 0 to 1. */
  quality: number;
}

export interface ImageResizer {
  /** Replaces a cached image of any format with a cached JPEG, and returns the URI of that. */
  convertToJpeg(sourceUri: string, options: JpegOptions): Promise<string>;
}

export interface ViewfinderHandle {
  /** Returns the URI of the photo in the cache directory. */
  capturePhoto: () => Promise<string>;
}

export interface ViewfinderProps {
  ref: Ref<ViewfinderHandle>;
  isTorchOn: boolean;
  onReady: () => void;
  onError: (error: Error) => void;
}

export interface Camera {
  /** Resolves to false without a prompt once the system no longer asks the user. */
  requestPermission(): Promise<boolean>;
  /** Fills its parent. Unmounting it aborts a capture. */
  Viewfinder: ComponentType<ViewfinderProps>;
}
