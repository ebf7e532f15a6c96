import type { ReactElement } from 'react';
import { View } from 'react-native';
import { formatDate } from '../../../shared/format/dates';
import { formatMoney, formatMoneyRange } from '../../../shared/format/money';
import {
  DeletedState,
  ScrollContent,
  StackScreen,
} from '../../../shared/layout';
import type { ScreenProps } from '../../../shared/navigation/routes';
import { Card, Disclaimer, Notice, SplitRow, Text } from '../../../shared/ui';
import { describeMarketSource } from '../domain/estimate';
import { useEstimates } from '../hooks/useEstimates';

function formatSignedMoney(amount: number): string {
  const sign = amount < 0 ? '− ' : '+ ';
  return amount === 0 ? formatMoney(0) : sign + formatMoney(Math.abs(amount));
}

interface TermProps {
  label: string;
  amount: string;
  explanation: string;
}

function Term({ label, amount, explanation }: TermProps): ReactElement {
  return (
    <View accessible>
      <SplitRow>
        <Text variant="cardTitle">{label}</Text>
        <Text variant="cardTitle" isAmount>
          {amount}
        </Text>
      </SplitRow>
      <Text variant="detail" tone="neutral">
        {explanation}
      </Text>
    </View>
  );
}

export function ValueBreakdownScreen({
  route,
}: ScreenProps<'ValueBreakdown'>): ReactElement {
  const estimate = useEstimates(route.params.homeId).estimates?.at(-1);
  if (!estimate) {
    return <DeletedState noun="estimate" />;
  }
  const { basis } = estimate;

  return (
    <StackScreen>
      <ScrollContent>
        <View>
          <Text variant="title" isAmount>
            {formatMoneyRange(estimate.low, estimate.high)}
          </Text>
          <Text variant="detail" tone="neutral">
            As of {formatDate(estimate.asOf)}
          </Text>
        </View>
        <Card className="gap-4">
          <Term
            label="Purchase price"
            amount={formatMoney(basis.purchasePrice)}
            explanation={
              basis.purchaseDate
                ? `Paid on ${formatDate(basis.purchaseDate)}.`
                : 'What you paid.'
            }
          />
          <Term
            label="Market change"
            amount={formatSignedMoney(estimate.marketChange)}
            explanation={describeMarketSource(basis)}
          />
          <Term
            label="Finished work"
            amount={formatSignedMoney(estimate.investedValue)}
            explanation={`60% of the ${formatMoney(basis.investedComplete)} spent on Complete projects.`}
          />
          <Term
            label="Open repairs"
            amount={formatSignedMoney(-basis.openHighPriorityCostMid)}
            explanation="The middle of the cost range of open safety and major findings."
          />
          <View className="h-px bg-border" />
          <Term
            label="Midpoint"
            amount={formatMoney(estimate.mid)}
            explanation="The range is 8% either side of this."
          />
        </Card>
        {basis.isMarketFactorCapped && (
          <Notice
            tone="primary"
            title="Your home may be worth more"
            message="Prices have risen more than 80% since you bought, which is the most this estimate counts."
          />
        )}
        <Disclaimer />
      </ScrollContent>
    </StackScreen>
  );
}
