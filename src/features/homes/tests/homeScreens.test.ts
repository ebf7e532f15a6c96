import { screen } from '@testing-library/react-native';
import { createHome, createProject, pressBack } from '../../../../test';
import {
  fillField,
  getAlert,
  getButton,
  getHeading,
  pickValue,
  pressButton,
  pressButtonTwice,
  pressControl,
  renderApp,
  restartApp,
} from '../../../../test/app';

const TWO_HOMES = [
  createHome(),
  createHome({ id: 'home-2', nickname: 'Lake cabin' }),
];

async function chooseFromHomeMenu(label: string) {
  await pressButton(/switch or edit home/);
  await pressButton(label);
}

describe('the first home', () => {
  test('leads to Overview with the empty value state', async () => {
    await renderApp({ homes: [] });

    await fillField('Nickname', 'Main house');
    await pressButton('Save');

    expect(
      screen.getByText('Add purchase price to start tracking value.'),
    ).toBeVisible();
  });

  test('needs a nickname', async () => {
    const { server } = await renderApp({ homes: [] });

    await pressButton('Save');

    expect(getAlert('Give this home a nickname.')).toBeVisible();
    expect(server.appliedWrites).toEqual([]);
  });

  test('is saved once after two taps on Save', async () => {
    const { server } = await renderApp({ homes: [] });
    await fillField('Nickname', 'Main house');

    await pressButtonTwice('Save');

    expect(server.appliedWrites).toEqual(['POST /homes']);
  });
});

test('a home added offline is selected at once', async () => {
  const { device } = await renderApp();
  await device.goOffline();

  await chooseFromHomeMenu('Add a home');
  await fillField('Nickname', 'Lake cabin');
  await pressButton('Save');

  expect(getButton('Lake cabin, switch or edit home')).toBeVisible();
});

test('the selected home is remembered after a restart', async () => {
  const { device } = await renderApp({ homes: TWO_HOMES });
  await pressButton(/switch or edit home/);
  await pressControl('radio', 'Lake cabin');

  await restartApp(device);

  expect(getButton('Lake cabin, switch or edit home')).toBeVisible();
});

test('the address shows only in the form', async () => {
  await renderApp({ homes: [createHome({ addressText: '1 Example Road' })] });
  expect(screen.queryByText(/Example Road/)).toBeNull();

  await chooseFromHomeMenu('Edit this home');

  expect(screen.getByLabelText('Street address')).toHaveDisplayValue(
    '1 Example Road',
  );
});

test('a purchase date picked late in the evening keeps its day', async () => {
  const { server } = await renderApp();
  await chooseFromHomeMenu('Edit this home');

  await pickValue('Purchase date', new Date(2020, 5, 1, 23, 30));
  await pressButton('Save');

  expect(server.rows.homes).toMatchObject([{ purchaseDate: '2020-06-01' }]);
});

test('leaving an unchanged form does not ask', async () => {
  await renderApp();
  await chooseFromHomeMenu('Edit this home');

  await pressBack();

  expect(getButton(/switch or edit home/)).toBeVisible();
});

describe('deleting a home', () => {
  test('asks first, and says what goes with it', async () => {
    const { server } = await renderApp();
    await chooseFromHomeMenu('Edit this home');

    await pressButton('Delete home');

    expect(getHeading('Delete this home?')).toBeOnTheScreen();
    expect(
      screen.getByText(/projects, expenses, findings, documents/),
    ).toBeOnTheScreen();
    expect(server.appliedWrites).toEqual([]);
  });

  test('selects the remaining home', async () => {
    await renderApp({ homes: TWO_HOMES });
    await chooseFromHomeMenu('Edit this home');

    await pressButton('Delete home');
    await pressButton('Delete');

    expect(getButton('Lake cabin, switch or edit home')).toBeVisible();
  });

  test('leads to an empty form when it was the last one', async () => {
    await renderApp({ projects: [createProject()] });
    await chooseFromHomeMenu('Edit this home');

    await pressButton('Delete home');
    await pressButton('Delete');

    expect(screen.getByLabelText('Nickname')).toHaveDisplayValue('');
  });
});

describe('exporting a home', () => {
  test('shares a ZIP', async () => {
    const { server, device } = await renderApp();
    server.setRoute('GET /homes/{home_id}/export', () => 'zip');

    await chooseFromHomeMenu('Export this home');

    expect(device.shareFile).toHaveBeenCalledWith(
      expect.objectContaining({
        name: 'Lintel-export-2027-03-15.zip',
        mimeType: 'application/zip',
      }),
    );
  });

  test('gives the cause of a failure', async () => {
    const { server } = await renderApp();
    server.injectFault('GET /homes/{home_id}/export', 'lostRequest');

    await chooseFromHomeMenu('Export this home');

    expect(getAlert(/Can't reach Lintel/)).toBeOnTheScreen();
  });
});
