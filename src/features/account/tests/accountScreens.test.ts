import { screen } from '@testing-library/react-native';
import {
  advanceClock,
  createErrorResponse,
  createProject,
  type Fault,
  INTERNAL_ERROR,
  OWNER,
  pressBack,
} from '../../../../test';
import {
  fillField,
  getAlert,
  getButton,
  getHeading,
  openProject,
  openTab,
  pressButton,
  pressControl,
  renderApp,
  restartApp,
} from '../../../../test/app';

const CONFLICT = createErrorResponse(409, 'edit_conflict');

async function saveNotes(fault: Fault, faultCount = 1) {
  const app = await renderApp({ projects: [createProject()] });
  app.server.injectFault('PATCH /projects/{project_id}', fault, faultCount);
  await openProject();
  await pressButton('Project options');
  await pressButton('Edit project');
  await fillField('Notes', 'Use cedar');
  await pressButton('Save');
  return app;
}

describe('Account', () => {
  async function openAccount() {
    const app = await renderApp();
    await pressButton('Account');
    return app;
  }

  async function changePassword() {
    await pressButton('Change password');
    await fillField('Current password', 'the old password');
    await fillField('New password', 'the new password');
    await pressButton('Save');
  }

  test('remembers the appearance after a restart', async () => {
    const { device } = await openAccount();
    await pressControl('tab', 'Dark');
    device.setAppearance.mockClear();

    await restartApp(device);

    expect(device.setAppearance).toHaveBeenLastCalledWith('dark');
  });

  test('signs out at once when everything is synced', async () => {
    await openAccount();

    await pressButton('Sign out');

    expect(getButton('Sign in')).toBeVisible();
  });

  test('asks before signing out with an unsent edit', async () => {
    await saveNotes(INTERNAL_ERROR, Infinity);
    await pressBack();
    await openTab('Home');
    await pressButton('Account');

    await pressButton('Sign out');

    expect(getHeading('Sign out with 1 unsent change?')).toBeOnTheScreen();
  });

  test('stays signed in after a password change revokes the old tokens', async () => {
    const { server, device } = await openAccount();
    server.setRoute('POST /account/password', () => {
      server.accounts.revokeAllTokens();
      return server.accounts.createSession(OWNER);
    });

    await changePassword();
    await restartApp(device);

    expect(getButton(/switch or edit home/)).toBeVisible();
  });

  test('says when the current password is wrong', async () => {
    const { server } = await openAccount();
    server.injectFault(
      'POST /account/password',
      createErrorResponse(403, 'wrong_password'),
    );

    await changePassword();

    expect(getAlert("That isn't your current password.")).toBeVisible();
  });

  test('deletes the account after a confirmation', async () => {
    const { server } = await openAccount();
    server.setRoute('DELETE /account', () => undefined);
    await pressButton('Delete account');

    await pressButton('Delete');

    expect(server.appliedWrites).toEqual(['DELETE /account']);
    expect(getButton('Sign in')).toBeVisible();
  });
});

describe('a rejected edit', () => {
  async function openSyncStatus() {
    const app = await saveNotes(CONFLICT);
    await pressButton("1 change couldn't be saved");
    return app;
  }

  test('is marked on its row', async () => {
    await saveNotes(CONFLICT);

    await advanceClock(1000);

    expect(screen.getByText('Not saved')).toBeVisible();
  });

  test('is listed with its cause and what was typed', async () => {
    await openSyncStatus();

    expect(
      screen.getByText('It was changed more recently on another device.'),
    ).toBeVisible();
    expect(screen.getByText('Notes: Use cedar')).toBeVisible();
  });

  test('is applied again from its form', async () => {
    const { server } = await openSyncStatus();
    await pressButton('Apply again');
    expect(screen.getByLabelText('Notes')).toHaveDisplayValue('Use cedar');

    await pressButton('Save');

    expect(server.rows.projects).toMatchObject([{ notes: 'Use cedar' }]);
  });

  test('is discarded after a confirmation', async () => {
    await openSyncStatus();

    await pressButton('Discard');
    await pressButton('Discard change');

    expect(getHeading('Everything is synced')).toBeVisible();
  });
});

describe('an edit that keeps failing', () => {
  async function openSyncStatus() {
    const app = await saveNotes(INTERNAL_ERROR, Infinity);
    await advanceClock(4000);
    await pressButton("Can't reach Lintel · 1 change will sync later");
    return app;
  }

  test('can be discarded', async () => {
    await openSyncStatus();

    await pressButton('Discard');
    await pressButton('Discard change');
    await pressBack();

    expect(screen.queryByText(/Can't reach Lintel/)).toBeNull();
  });

  test('gives its cause after Sync now', async () => {
    await openSyncStatus();

    await pressButton('Sync now');

    expect(
      getAlert('Lintel had a problem on its side. Try again soon.'),
    ).toBeOnTheScreen();
  });
});
