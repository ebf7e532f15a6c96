import { formatCount } from '../../../shared/format/text';
import { useEdits, useSession } from '../../../shared/sync';
import { useAction, useDialogs } from '../../../shared/ui';
import { useAuthenticator } from '../../auth';
import { useReportUploads } from '../../reports';

interface AccountActions {
  requestSignOut(): void;
  requestDeletion(): void;
}

export function useAccountActions(): AccountActions {
  const authenticator = useAuthenticator();
  const session = useSession();
  const unsentCount = useEdits().length + useReportUploads().length;
  const { showConfirmation, confirmDeletion } = useDialogs();
  const signOut = useAction(() => authenticator.signOut(session));

  function confirmSignOut(): void {
    showConfirmation({
      title: `Sign out with ${formatCount(unsentCount, 'unsent change')}?`,
      message:
        'Unsent changes stay on this phone, and sync when you sign in here again.',
      confirmLabel: 'Sign out anyway',
      isDestructive: true,
      onConfirm: signOut.run,
    });
  }

  return {
    requestSignOut: unsentCount > 0 ? confirmSignOut : signOut.run,
    requestDeletion: () =>
      confirmDeletion({
        noun: 'account',
        consequence:
          "All your homes, projects, findings and documents go with it. This can't be undone, so export each home first if you want a copy.",
        onDelete: () => authenticator.deleteAccount(session),
      }),
  };
}
