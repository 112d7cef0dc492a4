import { createElement, type ComponentType } from 'react';
import type { PdfProps } from 'react-native-pdf';
import type { PdfView } from '../ports/pdf';

const FIT_WIDTH_POLICY = 0;

export function createPdfView(Pdf: ComponentType<PdfProps>): PdfView {
  return function NativePdfView({ uri, onPageChange, onLinkPress, onError }) {
    return createElement(Pdf, {
      source: { uri },
      trustAllCerts: false,
      fitPolicy: FIT_WIDTH_POLICY,
      maxScale: 5,
      onPageChanged: onPageChange,
      onPressLink: onLinkPress,
      onError,
      style: { flex: 1 },
    });
  };
}
