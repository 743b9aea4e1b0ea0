export interface Sharing {
  /** Opens the share sheet for a ZIP file whose URI `Files.saveExport` returned. */
  shareZipFile: (uri: string) => Promise<void>;
}
