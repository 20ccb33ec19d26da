import {fireEvent, render, screen} from '@testing-library/react-native';
import Pdf from 'react-native-pdf';
import PdfViewer from './PdfViewer';

jest.mock('react-native-pdf', () => jest.fn());

test('validates TLS certificates', () => {
  render(<PdfViewer uri="file:///1.pdf" />);
  expect(screen.UNSAFE_getByType(Pdf).props.trustAllCerts).toBe(false);
});

test('reports the page count', () => {
  const onLoad = jest.fn();
  render(<PdfViewer uri="file:///1.pdf" onLoad={onLoad} />);
  fireEvent(screen.UNSAFE_getByType(Pdf), 'loadComplete', 12, '/1.pdf');
  expect(onLoad).toHaveBeenCalledWith({pageCount: 12});
});
