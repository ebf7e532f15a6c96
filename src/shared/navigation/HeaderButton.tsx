import type { LucideIcon } from 'lucide-react-native';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import { useLayoutEffect } from 'react';
import { IconButton } from '../ui';
import { useStackNavigation } from './routes';

interface HeaderButtonProps {
  label: string;
  icon?: LucideIcon;
  onPress(): void;
}

/** Puts a button at the right of the screen's header while it is mounted. */
export function HeaderButton({
  label,
  icon = Ellipsis,
  onPress,
}: HeaderButtonProps): null {
  const navigation = useStackNavigation();

  useLayoutEffect(() => {
    const button = (
      <IconButton label={label} icon={icon} tone="primary" onPress={onPress} />
    );
    navigation.setOptions({ headerRight: () => button });
    return () => navigation.setOptions({ headerRight: undefined });
  }, [icon, label, navigation, onPress]);

  return null;
}
