import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';
import type { Option } from '../options';
import { useIsNarrowScreen } from '../useIsNarrowScreen';
import { Text } from './Text';

interface SegmentedControlProps<Value extends string> {
  options: readonly Option<Value>[];
  value: Value;
  onChange(value: Value): void;
}

export function SegmentedControl<Value extends string>({
  options,
  value,
  onChange,
}: SegmentedControlProps<Value>): ReactElement {
  const isNarrow = useIsNarrowScreen();
  return (
    <View
      role="tablist"
      className="flex-row flex-wrap rounded-xl bg-muted px-1"
    >
      {options.map(option => {
        const isSelected = option.value === value;
        return (
          <Pressable
            key={option.value}
            role="tab"
            aria-selected={isSelected}
            onPress={() => onChange(option.value)}
            className="grow py-1 active:opacity-70"
          >
            <View
              className={clsx(
                'min-h-9 items-center justify-center rounded-[9px] border px-1',
                isSelected ? 'border-border bg-card' : 'border-muted',
              )}
            >
              <Text
                isInFixedHeader
                variant={isNarrow ? 'badge' : 'label'}
                tone={isSelected ? 'foreground' : 'neutral'}
              >
                {option.label}
              </Text>
            </View>
          </Pressable>
        );
      })}
    </View>
  );
}
