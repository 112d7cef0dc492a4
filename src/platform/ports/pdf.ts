import type { ComponentType } from 'react';

export interface PdfViewProps {
  /** From `PdfStorage.getFileUri`. */
  uri: string;
  /** Accessibility label. */
  title: string;
  /** `pageNumber` starts at 1. A viewer that shows its own page count need not call it. */
  onPageChange: (pageNumber: number, pageCount: number) => void;
  onLinkPress: (url: string) => void;
  /** The file cannot be rendered. */
  onError: () => void;
}

/** Fills its parent. */
export type PdfView = ComponentType<PdfViewProps>;

/** Downloaded files that the system does not evict. */
export interface PdfStorage {
  listFileNames(): Promise<string[]>;
  /** `fileName` appears only once the whole body of a successful response is stored. */
  downloadFile(
    url: string,
    fileName: string,
    onProgress: (ratio: number) => void,
  ): Promise<void>;
  getFileUri(fileName: string): Promise<string>;
  deleteFile(fileName: string): Promise<void>;
}
