import { clsx } from 'clsx';
import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Icon } from './Icon';

/** The mark only. The row around it carries the role and the state. */
export function Checkbox({ isChecked }: { isChecked: boolean }): ReactElement {
  return (
    <View
      className={clsx(
        'h-6 w-6 items-center justify-center rounded-lg border-2',
        isChecked ? 'border-action bg-action' : 'border-muted-foreground',
      )}
    >
      {isChecked && <Icon icon={Check} tone="inverse" size={16} />}
    </View>
  );
}
