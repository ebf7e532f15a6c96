import type { ReactElement, ReactNode } from 'react';
import { Text, View } from 'react-native';
import type { PdfViewProps, PlatformServices } from '../../src/shared/services';

function PdfView({ uri, initialPage }: PdfViewProps): ReactElement {
  return <Text aria-label="PDF">{`${uri}#page=${initialPage}`}</Text>;
}

/** A `change` event on the control reaches the `onChange` prop of this component. */
function Picker({
  label,
  children,
}: {
  label: string;
  children: ReactNode;
}): ReactElement {
  return (
    <View accessible role="combobox" aria-label={label}>
      {children}
    </View>
  );
}

export const components: PlatformServices['components'] = {
  PdfView,
  DatePicker: Picker,
  OptionPicker: Picker,
  Skeleton: ({ children }) => children,
};
