import { screen } from '@testing-library/react-native';
import {
  fillField,
  openTab,
  pickValue,
  pressButton,
  pressControl,
  renderApp,
} from '../../../../test/app';

async function enterPastProject() {
  const app = await renderApp();
  await openTab('Add');
  await pressButton('Enter project');
  await fillField('Title', 'New furnace');
  await pressControl('radio', 'Complete');
  await pickValue('Completed on', new Date(2009, 10, 1));
  await fillField('What it cost', '4200');
  await pressButton('Save');
  return app;
}

test('the next past project starts as Complete', async () => {
  await enterPastProject();

  await pressButton('Enter another past project');

  expect(screen.getByRole('radio', { name: 'Complete' })).toBeChecked();
});

test('correcting the completion date moves what it cost', async () => {
  const { server } = await enterPastProject();
  await pressButton('Project options');
  await pressButton('Edit project');

  await pickValue('Completed on', new Date(2006, 2, 4));
  await pressButton('Save');

  expect(server.rows.expenses).toMatchObject([{ date: '2006-03-04' }]);
});
