import { keepPreviousData, useQuery, type UseQueryResult } from '@tanstack/react-query';

import type { ActivityType } from '../domain/model';
import type { PeriodRange } from '../domain/progress/periods';
import type { ActivityRecords, TotalsSeries } from '../services/progress/ProgressService';
import { useServices } from './useServices';

/** The previous series stays in `data` while another range or type loads. */
export function useTotals(
  range: PeriodRange,
  activityType: ActivityType | null = null,
): UseQueryResult<TotalsSeries> {
  const { progress } = useServices();
  return useQuery({
    queryKey: ['totals', range, activityType],
    queryFn: () => progress.getTotals(range, activityType),
    placeholderData: keepPreviousData,
  });
}

export function useRecords(): UseQueryResult<ActivityRecords[]> {
  const { progress } = useServices();
  return useQuery({ queryKey: ['records'], queryFn: () => progress.listRecords() });
}
