import type { ReactElement } from 'react';
import type { Estimate, Home } from '../../../shared/api/types';
import { sumBy } from '../../../shared/collections';
import { useStackNavigation } from '../../../shared/navigation/routes';
import { useRows } from '../../../shared/sync';
import { Footnote, Notice } from '../../../shared/ui';
import { getTotalInvested } from '../../projects';
import { useOpenHighPriorityFindings } from '../../reports';

function useHasLedgerChanged({ homeId, basis }: Estimate): boolean {
  const { projects } = useRows();
  const openFindings = useOpenHighPriorityFindings(homeId);
  const openCostMid = sumBy(
    openFindings,
    finding => (finding.costLow + finding.costHigh) / 2,
  );

  return (
    getTotalInvested(projects, homeId) !== basis.investedComplete ||
    Math.round(openCostMid) !== basis.openHighPriorityCostMid
  );
}

interface EstimateNotesProps {
  home: Home;
  estimate: Estimate;
}

/** Lists the known causes of inaccuracy in `estimate`. */
export function EstimateNotes({
  home,
  estimate,
}: EstimateNotesProps): ReactElement {
  const navigation = useStackNavigation();
  const hasLedgerChanged = useHasLedgerChanged(estimate);
  return (
    <>
      {estimate.basis.isMarketFactorCapped && (
        <Footnote text="Your home may be worth more: prices have risen further than this estimate counts." />
      )}
      {hasLedgerChanged && (
        <Footnote text="Your ledger has changed since this estimate." />
      )}
      {home.purchaseDate === null && (
        <Notice
          tone="primary"
          title="Add the purchase date to count the market's change."
          onPress={() => navigation.navigate('HomeForm', { homeId: home.id })}
        />
      )}
    </>
  );
}
