import { useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';
import { queryKeys } from '../../../shared/api/queryKeys';
import type { Finding, Schemas } from '../../../shared/api/types';
import { findById } from '../../../shared/collections';
import { useIsOnline, useRows, useSession } from '../../../shared/sync';
import { isHighPriority } from '../../projects';
import {
  type FindingsByState,
  listDuplicateFindings,
  partitionFindings,
} from '../domain/findings';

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

/** Lists the redundant copies of the findings that a report restates. */
export function useDuplicateFindings(reportId: string): Finding[] {
  const { api } = useSession();
  const { findings, projects, reports } = useRows();
  const isOnline = useIsOnline();
  const homeId = findById(reports, reportId)?.homeId;
  const readyReports = reports.filter(
    report => report.homeId === homeId && report.state === 'ready',
  );

  const { data: restatements } = useQuery({
    queryKey: queryKeys.restatedFindings(reportId, readyReports),
    queryFn: async () =>
      (
        await api.get<Schemas['RestatedFindingRead'][]>(
          `/reports/${reportId}/restated-findings`,
        )
      ).data,
    enabled: isOnline && readyReports.length > 1,
  });

  return restatements
    ? listDuplicateFindings(
        partitionFindings(findings, projects).open,
        restatements,
      )
    : [];
}
