import Pdf from 'react-native-pdf';

export default function PdfViewer({uri, onLoad, onError, style}) {
  return (
    <Pdf
      source={{uri}}
      // The library's default accepts any TLS certificate.
      trustAllCerts={false}
      onLoadComplete={pageCount => onLoad?.({pageCount})}
      onError={onError}
      style={style}
    />
  );
}
