import Info from 'lucide-react-native/icons/info';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Icon } from './Icon';
import { Text } from './Text';

export function Footnote({ text }: { text: string }): ReactElement {
  return (
    <View className="flex-row gap-2">
      <Icon icon={Info} size={15} />
      <Text variant="caption" tone="neutral" className="flex-1">
        {text}
      </Text>
    </View>
  );
}

const DISCLAIMER =
  'Estimates are for information only. They are not appraisals, inspections, quotes or professional advice.';

export function Disclaimer({ preface }: { preface?: string }): ReactElement {
  return <Footnote text={preface ? `${preface} ${DISCLAIMER}` : DISCLAIMER} />;
}
