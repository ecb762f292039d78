import {fireEvent, render, screen} from '@testing-library/react-native';
import {PdfView} from './PdfView';
import {PDF_FILE} from './testing/cachedFiles';

jest.mock('react-native-pdf', () => 'Pdf');

const renderPdf = (onError = jest.fn()) => {
  render(<PdfView file={PDF_FILE} onError={onError} />);
  fireEvent(screen.getByTestId('pdfFrame'), 'layout', {
    nativeEvent: {layout: {x: 0, y: 0, width: 390, height: 700}},
  });
  return screen.UNSAFE_getByType('Pdf');
};

it('opens the local file without trusting all certificates', () => {
  expect(renderPdf().props).toMatchObject({
    source: {uri: 'file:///cache/reports/A001.pdf'},
    trustAllCerts: false,
  });
});

it('gives the viewer the size of its frame', () => {
  expect(renderPdf()).toHaveStyle({width: 390, height: 700});
});

it('reports a load error', () => {
  const onError = jest.fn();
  const error = new Error('Load pdf failed');

  renderPdf(onError).props.onError(error);

  expect(onError).toHaveBeenCalledWith(error);
});
