import { fireEvent, render, screen } from '@testing-library/react-native';
import { PdfView } from '../components/PdfView';

jest.mock('react-native-pdf', () => 'Pdf');

function renderPdfView() {
  const handlers = { onPageChange: jest.fn(), onError: jest.fn() };
  render(<PdfView uri="file:///a.pdf" initialPage={23} {...handlers} />);
  return handlers;
}

test('reports the initial page once loaded', () => {
  const { onPageChange } = renderPdfView();

  fireEvent(screen.root, 'loadComplete', 46, '/a.pdf', {
    width: 612,
    height: 792,
  });

  expect(onPageChange).toHaveBeenCalledWith(23, 46);
});

test('reports a PDF that cannot be opened', () => {
  const { onError } = renderPdfView();

  fireEvent(
    screen.root,
    'error',
    new Error('Password required or incorrect password.'),
  );

  expect(onError).toHaveBeenCalledTimes(1);
});
