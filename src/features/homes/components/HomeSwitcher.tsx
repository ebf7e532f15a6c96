import ChevronDown from 'lucide-react-native/icons/chevron-down';
import FolderDown from 'lucide-react-native/icons/folder-down';
import House from 'lucide-react-native/icons/house';
import Pencil from 'lucide-react-native/icons/pencil';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { Pressable } from 'react-native';
import type { Home } from '../../../shared/api/types';
import { NEEDS_CONNECTION, SyncBadge, TabTitle } from '../../../shared/layout';
import { useStackNavigation } from '../../../shared/navigation/routes';
import { useIsOnline, useRows } from '../../../shared/sync';
import { Icon, Spinner, useDialogs } from '../../../shared/ui';
import { describeHome } from '../domain/describeHome';
import { useSelectedHome } from '../hooks/selectedHome';
import { useHomeExport } from '../hooks/useHomeExport';

export function HomeSwitcher({ home }: { home: Home }): ReactElement {
  const navigation = useStackNavigation();
  const { homes } = useRows();
  const { selectHome } = useSelectedHome();
  const { showMenu } = useDialogs();
  const isOnline = useIsOnline();
  const homeExport = useHomeExport(home);

  function showHomeMenu(): void {
    showMenu('Your homes', [
      ...homes.map(option => ({
        label: option.nickname,
        description: describeHome(option),
        icon: House,
        isSelected: option.id === home.id,
        onSelect: () => selectHome(option.id),
      })),
      {
        label: 'Add a home',
        icon: Plus,
        tone: 'neutral',
        onSelect: () => navigation.navigate('HomeForm', {}),
      },
      {
        label: 'Edit this home',
        icon: Pencil,
        tone: 'neutral',
        onSelect: () => navigation.navigate('HomeForm', { homeId: home.id }),
      },
      {
        label: 'Export this home',
        description: isOnline
          ? 'Spreadsheets and documents in one ZIP'
          : NEEDS_CONNECTION,
        icon: FolderDown,
        tone: 'neutral',
        isDisabled: !isOnline,
        onSelect: homeExport.run,
      },
    ]);
  }

  return (
    <Pressable
      role="button"
      aria-label={`${home.nickname}, switch or edit home`}
      onPress={showHomeMenu}
      className="min-h-11 justify-center active:opacity-60"
    >
      <TabTitle
        title={home.nickname}
        subtitle={
          homeExport.isRunning ? 'Preparing your export…' : describeHome(home)
        }
      >
        {homeExport.isRunning ? <Spinner /> : <Icon icon={ChevronDown} />}
      </TabTitle>
      <SyncBadge resource="homes" rowId={home.id} />
    </Pressable>
  );
}
