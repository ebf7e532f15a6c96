import { screen } from '@testing-library/react-native';
import {
  advanceClock,
  createDocument,
  createErrorResponse,
  createExpense,
  createProject,
} from '../../../../test';
import {
  fillField,
  getAlert,
  getButton,
  openProject,
  pickValue,
  pressButton,
  pressButtonTwice,
  renderApp,
} from '../../../../test/app';
import type { AccountRows } from '../../../shared/sync';

async function openProjectDetail(rows?: Partial<AccountRows>) {
  const app = await renderApp({ projects: [createProject()], ...rows });
  await openProject();
  return app;
}

async function enterAmount(amount: string) {
  await pressButton('Add expense');
  await fillField('Amount', amount);
}

test('expenses of 1,200 and 350 total 1,550', async () => {
  await openProjectDetail({ expenses: [createExpense({ amount: 1200 })] });

  await enterAmount('350');
  await pressButton('Save');

  expect(screen.getByText('$1,550')).toBeVisible();
});

test('an amount with cents shows how it will be rounded', async () => {
  await openProjectDetail();

  await enterAmount('$1,200.50');

  expect(screen.getByText('Saved as $1,201')).toBeVisible();
});

test('two taps on Save add one expense', async () => {
  const { server } = await openProjectDetail();
  await enterAmount('350');

  await pressButtonTwice('Save');

  expect(server.appliedWrites).toEqual(['POST /expenses']);
});

test('an expense added offline is marked until it has been sent', async () => {
  const { device } = await openProjectDetail();
  await device.goOffline();
  await enterAmount('350');
  await pressButton('Save');
  await advanceClock(1000);
  expect(getButton('$350')).toHaveTextContent(/Waiting to sync/);

  await device.goOnline();

  expect(getButton('$350')).not.toHaveTextContent(/Waiting to sync/);
});

test('deleting an expense asks first, then returns to the project', async () => {
  await openProjectDetail({
    expenses: [createExpense({ vendor: 'Lumber yard', amount: 100 })],
  });
  await pressButton('Lumber yard');
  await pressButton('Delete expense');
  expect(
    screen.getByText(/\$100 comes off this project's spend/),
  ).toBeOnTheScreen();

  await pressButton('Delete');

  expect(screen.getByText(/Nothing spent yet/)).toBeVisible();
});

describe('a receipt', () => {
  async function saveWithPhoto() {
    await enterAmount('350');
    await pressButton('Add a receipt');
    await pressButton('Take a photo');
    await pressButton('Save');
  }

  test('is sent after its expense, then linked', async () => {
    const { server } = await openProjectDetail();

    await saveWithPhoto();

    expect(server.appliedWrites).toEqual([
      'POST /expenses',
      'POST /documents',
      'PATCH /expenses/{expense_id}',
    ]);
    expect(screen.getByRole('img', { name: 'Has a receipt' })).toBeVisible();
  });

  test('that the server refuses does not cost the expense', async () => {
    const { server } = await openProjectDetail();
    server.injectFault(
      'POST /documents',
      createErrorResponse(422, 'file_damaged'),
    );

    await saveWithPhoto();

    expect(server.rows.expenses).toMatchObject([
      { amount: 350, documentId: null },
    ]);
    expect(getButton("1 change couldn't be saved")).toBeVisible();
  });

  test('that the phone cannot copy does not cost the expense', async () => {
    const { server, device } = await openProjectDetail();
    device.files.canWrite = false;

    await saveWithPhoto();

    expect(server.rows.expenses).toMatchObject([{ amount: 350 }]);
    expect(
      getAlert(/The expense is saved, but its receipt isn't/),
    ).toBeOnTheScreen();
  });

  test("can be one of the home's documents", async () => {
    const { server } = await openProjectDetail({
      documents: [createDocument()],
    });
    await enterAmount('350');

    await pickValue('Or use one you have saved', 'document-1');
    await pressButton('Save');

    expect(server.rows.expenses).toMatchObject([{ documentId: 'document-1' }]);
  });

  test('that was deleted elsewhere does not cost a new amount', async () => {
    const { server } = await openProjectDetail({
      documents: [createDocument()],
      expenses: [createExpense({ vendor: 'Lumber yard' })],
    });
    await pressButton('Lumber yard');
    await fillField('Amount', '350');
    await pickValue('Or use one you have saved', 'document-1');
    server.store.deleteRow('documents', 'document-1');

    await pressButton('Save');

    expect(server.rows.expenses).toMatchObject([{ amount: 350 }]);
  });

  test('that is deleted leaves its expense', async () => {
    await openProjectDetail({
      documents: [
        createDocument({ name: 'Till slip', projectId: 'project-1' }),
      ],
      expenses: [
        createExpense({ vendor: 'Lumber yard', documentId: 'document-1' }),
      ],
    });
    await pressButton('Till slip');
    await pressButton('Document options');

    await pressButton('Delete document');
    await pressButton('Delete');

    expect(getButton('Lumber yard')).toBeVisible();
    expect(screen.queryByRole('img', { name: 'Has a receipt' })).toBeNull();
  });
});

test('a form keeps its text when another device deletes the project', async () => {
  const { server, device } = await openProjectDetail();
  await enterAmount('350');
  await device.goOffline();

  server.store.deleteRow('projects', 'project-1');
  await device.goOnline();

  expect(screen.getByLabelText('Amount')).toHaveDisplayValue('$350');
  expect(getButton('Save')).toBeDisabled();
});
