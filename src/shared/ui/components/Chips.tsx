import { clsx } from 'clsx';
import {
  type ReactElement,
  type ReactNode,
  useEffect,
  useRef,
  useState,
} from 'react';
import { Pressable, ScrollView, View } from 'react-native';
import type { Option } from '../options';
import { Text } from './Text';

interface ChipProps {
  label: string;
  onPress(): void;
  /** Omit for a chip that is an action and not a choice. */
  isSelected?: boolean;
}

export function Chip({ label, onPress, isSelected }: ChipProps): ReactElement {
  return (
    <Pressable
      role={isSelected === undefined ? 'button' : 'radio'}
      aria-checked={isSelected}
      onPress={onPress}
      className="max-w-full py-1 active:opacity-70"
    >
      <View
        className={clsx(
          'min-h-9 justify-center rounded-3xl border px-4 py-1',
          isSelected ? 'border-action bg-action' : 'border-border bg-card',
        )}
      >
        <Text variant="label" tone={isSelected ? 'inverse' : 'foreground'}>
          {label}
        </Text>
      </View>
    </Pressable>
  );
}

export function ChipGroup({ children }: { children: ReactNode }): ReactElement {
  return <View className="flex-row flex-wrap gap-x-2">{children}</View>;
}

/** Keeps part of the previous chip visible beside the selected one. */
const SELECTED_CHIP_INSET = 170;

interface FilterChipsProps<Value extends string> {
  label: string;
  options: readonly Option<Value>[];
  value: Value | undefined;
  onChange(value: NoInfer<Value>): void;
}

/** One edge-to-edge row that scrolls to the selected chip. */
export function FilterChips<Value extends string>({
  label,
  options,
  value,
  onChange,
}: FilterChipsProps<Value>): ReactElement {
  const scrollView = useRef<ScrollView>(null);
  const [offsets, setOffsets] = useState<Record<string, number>>({});
  const selectedOffset = value === undefined ? undefined : offsets[value];

  useEffect(() => {
    if (selectedOffset !== undefined) {
      const x = Math.max(0, selectedOffset - SELECTED_CHIP_INSET);
      scrollView.current?.scrollTo({ x, animated: false });
    }
  }, [selectedOffset]);

  return (
    <View role="radiogroup" aria-label={label} className="-mx-6">
      <ScrollView
        ref={scrollView}
        horizontal
        showsHorizontalScrollIndicator={false}
        contentContainerClassName="gap-2 px-6"
      >
        {options.map(option => (
          <View
            key={option.value}
            onLayout={({ nativeEvent: { layout } }) =>
              setOffsets(current => ({ ...current, [option.value]: layout.x }))
            }
          >
            <Chip
              label={option.label}
              isSelected={option.value === value}
              onPress={() => onChange(option.value)}
            />
          </View>
        ))}
      </ScrollView>
    </View>
  );
}
