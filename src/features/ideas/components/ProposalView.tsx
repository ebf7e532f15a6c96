import { clsx } from 'clsx';
import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement, ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import type { Conversation, Schemas } from '../../../shared/api/types';
import { formatMoneyRange } from '../../../shared/format/money';
import { Card, Disclaimer, Icon, SplitRow, Text } from '../../../shared/ui';

function TradeOff({
  text,
  isPro,
}: {
  text: string;
  isPro: boolean;
}): ReactElement {
  return (
    <View className="flex-row gap-2">
      <View
        accessible
        role="img"
        aria-label={isPro ? 'Pro' : 'Con'}
        className="p-0.5"
      >
        <Icon
          icon={isPro ? Plus : Minus}
          tone={isPro ? 'success' : 'destructive'}
          size={16}
        />
      </View>
      <Text variant="detail" className="flex-1">
        {text}
      </Text>
    </View>
  );
}

interface ApproachProps {
  approach: Schemas['Approach'];
  marker?: ReactNode;
}

function ApproachDetails({ approach, marker }: ApproachProps): ReactElement {
  return (
    <View className="gap-1">
      <SplitRow className="pb-1">
        <View className="max-w-full flex-row items-center gap-2">
          {marker}
          <Text variant="cardTitle" className="shrink">
            {approach.title}
          </Text>
        </View>
        <Text variant="label" isAmount>
          {formatMoneyRange(approach.costLow, approach.costHigh)}
        </Text>
      </SplitRow>
      {approach.pros.map((text, index) => (
        <TradeOff key={index} text={text} isPro />
      ))}
      {approach.cons.map((text, index) => (
        <TradeOff key={index} text={text} isPro={false} />
      ))}
    </View>
  );
}

function ApproachOption({
  approach,
  isSelected,
  onPress,
}: ApproachProps & { isSelected: boolean; onPress(): void }): ReactElement {
  return (
    <Pressable
      role="radio"
      aria-checked={isSelected}
      onPress={onPress}
      className={clsx(
        'rounded-2xl bg-card active:opacity-70',
        isSelected
          ? 'border-2 border-primary p-[15px]'
          : 'border border-border p-4',
      )}
    >
      <ApproachDetails
        approach={approach}
        marker={
          <Icon
            icon={isSelected ? CircleCheck : Circle}
            tone={isSelected ? 'primary' : 'neutral'}
          />
        }
      />
    </Pressable>
  );
}

interface ProposalViewProps {
  conversation: Conversation;
  /** Omit both for a conversation that has been saved. */
  selectedIndex?: number | null;
  onSelect?(index: number): void;
}

export function ProposalView({
  conversation: { proposal, analysisProvider },
  selectedIndex,
  onSelect,
}: ProposalViewProps): ReactElement | null {
  if (!proposal) {
    return null;
  }
  return (
    <>
      <View className="gap-1 py-1">
        <Text role="heading" variant="section" tone="neutral">
          Scope
        </Text>
        <Text variant="detail">{proposal.scope}</Text>
      </View>
      {proposal.approaches.map((approach, index) =>
        onSelect ? (
          <ApproachOption
            key={index}
            approach={approach}
            isSelected={index === selectedIndex}
            onPress={() => onSelect(index)}
          />
        ) : (
          <Card key={index}>
            <ApproachDetails approach={approach} />
          </Card>
        ),
      )}
      <Disclaimer
        preface={
          analysisProvider === 'chat_model'
            ? 'Written by an AI model.'
            : "From Lintel's built-in US averages, without an AI model."
        }
      />
    </>
  );
}
