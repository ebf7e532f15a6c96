import type { ReactElement, Ref } from 'react';
import { ScrollView, type ScrollViewProps } from 'react-native';

export function ScrollContent(
  props: ScrollViewProps & { ref?: Ref<ScrollView> },
): ReactElement {
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      contentContainerClassName="grow gap-3 px-6 pb-6 pt-2"
      {...props}
    />
  );
}
