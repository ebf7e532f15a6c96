import { useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';
import { queryKeys } from '../../../shared/api/queryKeys';
import type { Finding, Report, Schemas } from '../../../shared/api/types';
import { useIsOnline, useRows, useSession } from '../../../shared/sync';
import { isHighPriority } from '../../projects';
import { type FindingsByState, partitionFindings } from '../domain/findings';

export function useReportFindings(reportId: string): FindingsByState {
  const { findings, projects } = useRows();
  return useMemo(
    () =>
      partitionFindings(
        findings.filter(finding => finding.reportId === reportId),
        projects,
      ),
    [findings, projects, reportId],
  );
}

/** Covers all the reports of the home. */
export function useOpenHighPriorityFindings(homeId: string): Finding[] {
  const { findings, projects } = useRows();
  return useMemo(
    () =>
      partitionFindings(
        findings.filter(
          finding => finding.homeId === homeId && isHighPriority(finding),
        ),
        projects,
      ).open,
    [findings, homeId, projects],
  );
}

/** Lists the open findings of the home's older reports that `report` restates. */
export function useRestatedFindings(report: Report): Finding[] {
  const { api } = useSession();
  const { findings, projects, reports } = useRows();
  const isOnline = useIsOnline();
  const readyReportIds = reports
    .filter(other => other.homeId === report.homeId && other.state === 'ready')
    .map(other => other.id);

  const { data: matches = [] } = useQuery({
    queryKey: queryKeys.restatedFindings(report.id, readyReportIds),
    queryFn: async () =>
      (
        await api.get<Schemas['RestatedFindingRead'][]>(
          `/reports/${report.id}/restated-findings`,
        )
      ).data,
    enabled: isOnline && readyReportIds.length > 1,
  });

  const olderFindingIds = new Set(matches.map(match => match.olderFindingId));
  return partitionFindings(
    findings.filter(finding => olderFindingIds.has(finding.id)),
    projects,
  ).open;
}
