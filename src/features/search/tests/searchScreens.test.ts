import { screen } from '@testing-library/react-native';
import {
  advanceClock,
  createDocument,
  createProject,
  INTERNAL_ERROR,
} from '../../../../test';
import {
  fillField,
  getButton,
  getHeading,
  pressButton,
  renderApp,
} from '../../../../test/app';
import type { Schemas } from '../../../shared/api/types';

const DEBOUNCE_MS = 200;
const DOCUMENT_RESULT: Schemas['SearchResultRead'] = {
  kind: 'document',
  id: 'document-1',
  homeId: 'home-1',
  projectId: null,
  title: 'Furnace manual',
  snippet: [{ text: 'filter', isMatch: true }],
  page: 7,
};

async function openSearch() {
  const app = await renderApp({
    projects: [createProject()],
    documents: [createDocument()],
  });
  await pressButton('Search');
  return app;
}

async function enterQuery(query: string) {
  await fillField('Search everything', query);
  await advanceClock(DEBOUNCE_MS);
}

test('a match inside a document opens it at that page', async () => {
  const { server } = await openSearch();
  server.setRoute('GET /search', () => [DOCUMENT_RESULT]);
  await enterQuery('filter');

  await pressButton('Furnace manual');

  expect(screen.getByLabelText('PDF')).toHaveTextContent(/#page=7$/);
});

test('a skeleton shows until the server answers', async () => {
  const { server } = await openSearch();
  server.delayResponse('GET /search');

  await enterQuery('filter');

  expect(screen.getByRole('progressbar', { name: 'Loading' })).toBeVisible();
});

test('a query without matches says so', async () => {
  await openSearch();

  await enterQuery('sauna');

  expect(getHeading('No matches')).toBeVisible();
});

test('the results show after a failure and Retry', async () => {
  const { server } = await openSearch();
  server.setRoute('GET /search', () => [DOCUMENT_RESULT]);
  server.injectFault('GET /search', INTERNAL_ERROR);
  await enterQuery('filter');

  await pressButton('Retry');

  expect(getButton('Furnace manual')).toBeVisible();
});

test('offline, the cached titles are searched', async () => {
  const { device } = await openSearch();
  await device.goOffline();

  await enterQuery('fen');

  expect(getButton('Replace the fence')).toBeVisible();
});

test('cached titles are searched when the server fails', async () => {
  const { server } = await openSearch();
  server.injectFault('GET /search', INTERNAL_ERROR);

  await enterQuery('fence');

  expect(getButton('Replace the fence')).toBeVisible();
});
