/** The app's private files. */
export interface Files {
  /** Stores a picked image as a JPEG without metadata, and deletes the picker's cached copy. */
  savePhoto: (pickedUri: string, fileName: string) => Promise<void>;
  /** Returns a URI for `Image`. It changes between launches and must not be stored. */
  getPhotoUri: (fileName: string) => string;
  /** A missing file is a no-op. */
  deletePhoto: (fileName: string) => Promise<void>;
  /** Replaces the previous export, and returns a URI for `Sharing`. */
  saveExport: (fileName: string, bytes: Uint8Array) => Promise<string>;
  /** Deletes every photo, export and cached image. */
  deleteAllFiles: () => Promise<void>;
}
