import { type ReactElement, useEffect, useImperativeHandle } from 'react';
import { View } from 'react-native';
import type {
  FilePicker,
  ImageResizer,
  ImageSize,
  JpegOptions,
  PickedFile,
  ViewfinderProps,
} from '../src/platform/media-adapters';
import type { FakeFileStore } from './fake-file-store';
import { createSampleJpeg, createSamplePdf } from './sample-files';

const SENSOR_SIZE = { width: 4032, height: 3024 };

/** A camera's viewfinder, the pickers and the resizer. */
export interface Media extends FilePicker, ImageResizer {
  Viewfinder: (props: ViewfinderProps) => ReactElement;
}

export interface FakeFile extends Omit<PickedFile, 'uri'> {
  bytes: Uint8Array<ArrayBuffer>;
}

function FakeViewfinder({ ref, isTorchOn, onReady, media }: ViewfinderProps & { media: FakeMedia }): ReactElement {
  useImperativeHandle(ref, () => ({ capturePhoto: () => media.capturePhoto() }));
  useEffect(onReady, [onReady]);
  useEffect(() => media.setTorch(isTorchOn), [isTorchOn, media]);
  return <View testID="viewfinder" />;
}

/** Answers at once with the files that a test has chosen. */
export class FakeMedia implements Media {
  /** What the user picks. An empty list cancels the picker. */
  photos: FakeFile[] = [{ fileName: 'IMG_0412.HEIC', mime: 'image/heic', bytes: createSampleJpeg() }];
  documents: FakeFile[] = [{ fileName: 'Permit to work.pdf', mime: 'application/pdf', bytes: createSamplePdf() }];
  undeliveredPhotos: FakeFile[] = [];
  isTorchOn = false;
  readonly conversions: (ImageSize & { quality: number })[] = [];

  constructor(private readonly files: FakeFileStore) {}

  readonly Viewfinder = (props: ViewfinderProps): ReactElement => <FakeViewfinder {...props} media={this} />;

  setTorch(isOn: boolean): void {
    this.isTorchOn = isOn;
  }

  capturePhoto(): Promise<string> {
    return Promise.resolve(this.files.writeCacheFile(createSampleJpeg()));
  }

  pickPhotos(maxCount: number): Promise<PickedFile[]> {
    return this.writeToCache(this.photos.slice(0, maxCount));
  }

  pickDocuments(): Promise<PickedFile[]> {
    return this.writeToCache(this.documents);
  }

  takeUndeliveredPhotos(): Promise<PickedFile[]> {
    return this.writeToCache(this.undeliveredPhotos.splice(0));
  }

  /** Records the size that was asked for, and leaves the bytes as they are. */
  convertToJpeg(sourceUri: string, { calculateSize, quality }: JpegOptions): Promise<string> {
    this.conversions.push({ ...calculateSize(SENSOR_SIZE), quality });
    return Promise.resolve(sourceUri);
  }

  private writeToCache(files: FakeFile[]): Promise<PickedFile[]> {
    return Promise.resolve(files.map(({ bytes, ...file }) => ({ ...file, uri: this.files.writeCacheFile(bytes) })));
  }
}
