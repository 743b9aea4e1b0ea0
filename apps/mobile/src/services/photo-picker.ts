export type PhotoSource = 'camera' | 'library';

export type PhotoPickResult =
  { status: 'picked'; uri: string } | { status: 'cancelled' } | { status: 'denied' };

export interface PhotoPicker {
  /** `uri` is a cached copy for `Files.savePhoto`. Only the camera needs a permission. */
  pickPhoto: (source: PhotoSource) => Promise<PhotoPickResult>;
}
