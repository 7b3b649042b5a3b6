import { Image } from 'expo-image';
import { type ReactElement, useEffect, useImperativeHandle, useState } from 'react';
import { StyleSheet } from 'react-native';
import type { JpegOptions, PickedFile, ViewfinderProps } from '../src/platform/media-adapters';
import type { FakeFileStore } from './fake-file-store';
import type { Media } from './fake-media';
import { SAMPLE_SCENE_URLS } from './sample-scenes';

async function writeBlob(files: FakeFileStore, blob: Blob): Promise<string> {
  return files.writeCacheFile(new Uint8Array(await blob.arrayBuffer()));
}

function encodeJpeg(image: ImageBitmap | HTMLImageElement, { calculateSize, quality }: JpegOptions): Promise<Blob> {
  const { width, height } = calculateSize(image);
  const canvas = new OffscreenCanvas(width, height);
  canvas.getContext('2d')?.drawImage(image, 0, 0, width, height);
  return canvas.convertToBlob({ type: 'image/jpeg', quality });
}

/** Shows a drawing, and moves on to the next after each photo. */
function SceneViewfinder({ ref, onReady, files }: ViewfinderProps & { files: FakeFileStore }): ReactElement {
  const [photoCount, setPhotoCount] = useState(0);
  const sceneUrl = SAMPLE_SCENE_URLS[photoCount % SAMPLE_SCENE_URLS.length] as string;

  useImperativeHandle(ref, () => ({
    async capturePhoto() {
      const image = document.createElement('img');
      image.src = sceneUrl;
      await image.decode();
      const jpeg = await encodeJpeg(image, { calculateSize: (size) => size, quality: 0.95 });
      setPhotoCount(photoCount + 1);
      return writeBlob(files, jpeg);
    },
  }));
  useEffect(onReady, [onReady]);

  return <Image source={sceneUrl} alt="" style={StyleSheet.absoluteFill} />;
}

function chooseFiles(accept: string): Promise<File[]> {
  const input = Object.assign(document.createElement('input'), { type: 'file', multiple: true, accept });
  return new Promise((resolve) => {
    input.addEventListener('change', () => resolve(Array.from(input.files ?? [])));
    input.addEventListener('cancel', () => resolve([]));
    input.click();
  });
}

/** Photographs drawings, picks real files from the computer, and resizes on a canvas. */
export class BrowserMedia implements Media {
  constructor(private readonly files: FakeFileStore) {}

  readonly Viewfinder = (props: ViewfinderProps): ReactElement => <SceneViewfinder {...props} files={this.files} />;

  pickPhotos(): Promise<PickedFile[]> {
    return this.pickDocuments(['image/*']);
  }

  async pickDocuments(mimes: string[]): Promise<PickedFile[]> {
    const pickedFiles = [];
    for (const file of await chooseFiles(mimes.join())) {
      pickedFiles.push({ uri: await writeBlob(this.files, file), fileName: file.name, mime: file.type || null });
    }
    return pickedFiles;
  }

  takeUndeliveredPhotos(): Promise<PickedFile[]> {
    return Promise.resolve([]);
  }

  async convertToJpeg(sourceUri: string, options: JpegOptions): Promise<string> {
    const image = await createImageBitmap(new Blob([await this.files.readBytes(sourceUri)]));
    this.files.bytesByUri.delete(sourceUri);
    return writeBlob(this.files, await encodeJpeg(image, options));
  }
}
