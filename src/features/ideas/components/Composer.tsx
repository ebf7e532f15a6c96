import { clsx } from 'clsx';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import type { ReactElement } from 'react';
import { TextInput, View } from 'react-native';
import { LIMITS } from '../../../shared/api/limits';
import { IconButton, useColors } from '../../../shared/ui';

interface ComposerProps {
  text: string;
  placeholder: string;
  canSend: boolean;
  onChangeText(text: string): void;
  onSend(text: string): void;
}

export function Composer({
  text,
  placeholder,
  canSend,
  onChangeText,
  onSend,
}: ComposerProps): ReactElement {
  const colors = useColors();
  const isSendable = canSend && text.trim() !== '';

  function sendText(): void {
    if (isSendable) {
      onSend(text.trim());
      onChangeText('');
    }
  }

  return (
    <View className="flex-row items-center gap-2">
      <TextInput
        aria-label="Message"
        value={text}
        onChangeText={onChangeText}
        onSubmitEditing={sendText}
        placeholder={placeholder}
        placeholderTextColor={colors['muted-foreground']}
        maxLength={LIMITS.messageLength}
        returnKeyType="send"
        submitBehavior="submit"
        multiline
        // The preview ignores `submitBehavior`, and sends on Enter only with this.
        blurOnSubmit
        className={clsx(
          'min-w-0 flex-1 rounded-3xl border border-border px-4 py-2.5 text-[16px] text-foreground',
          text === '' ? 'h-11' : 'max-h-32 min-h-11',
        )}
      />
      <IconButton
        label="Send"
        icon={ArrowUp}
        tone="inverse"
        isDisabled={!isSendable}
        onPress={sendText}
        className="bg-action"
      />
    </View>
  );
}
