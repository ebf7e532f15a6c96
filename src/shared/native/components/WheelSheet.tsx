import { type ReactElement, type ReactNode, useState } from 'react';
import { Button, Sheet } from '../../ui';
import { PickerTrigger } from './PickerTrigger';

interface WheelSheetProps<Value> {
  label: string;
  value: Value;
  valueText?: string;
  onChange(value: Value): void;
  renderWheel(draft: Value, setDraft: (draft: Value) => void): ReactElement;
  children: ReactNode;
}

/** iOS pickers are inline wheels. This shows one in a sheet, and commits on Done. */
export function WheelSheet<Value>({
  label,
  value,
  valueText,
  onChange,
  renderWheel,
  children,
}: WheelSheetProps<Value>): ReactElement {
  const [isVisible, setIsVisible] = useState(false);
  const [draft, setDraft] = useState(value);

  function openSheet(): void {
    setDraft(value);
    setIsVisible(true);
  }

  function commitDraft(): void {
    setIsVisible(false);
    onChange(draft);
  }

  return (
    <>
      <PickerTrigger label={label} valueText={valueText} onPress={openSheet}>
        {children}
      </PickerTrigger>
      <Sheet
        isVisible={isVisible}
        title={label}
        onClose={() => setIsVisible(false)}
      >
        {renderWheel(draft, setDraft)}
        <Button label="Done" onPress={commitDraft} />
      </Sheet>
    </>
  );
}
