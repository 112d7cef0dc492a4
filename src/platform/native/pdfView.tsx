import type { ComponentType, ReactElement } from 'react';
import type { PdfProps } from 'react-native-pdf';
import type { PdfView, PdfViewProps } from '../ports/pdf';

const FILL_STYLE = { flex: 1 };

export function createPdfView(Pdf: ComponentType<PdfProps>): PdfView {
  return function NativePdfView(props: PdfViewProps): ReactElement {
    return (
      <Pdf
        source={{ uri: props.uri }}
        trustAllCerts={false}
        fitPolicy={0}
        maxScale={5}
        onPageChanged={props.onPageChange}
        onPressLink={props.onLinkPress}
        onError={props.onError}
        style={FILL_STYLE}
      />
    );
  };
}
