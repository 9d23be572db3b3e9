import { type ReactElement, useState } from 'react';

import { QueryFallback } from '../../components/QueryFallback';
import { SegmentedControl } from '../../components/SegmentedControl';
import type { ActivityType } from '../../domain/model';
import { getPeriodPage } from '../../domain/progress/periods';
import { useTotals } from '../../hooks/useProgress';
import { useToday } from '../../hooks/useToday';
import type { ActivityRecords } from '../../services/progress/ProgressService';
import { ActivityFilter } from './ActivityFilter';
import { RecordsCard } from './RecordsCard';
import { TotalsCard } from './TotalsCard';

const BAR_COUNTS = { week: 12, month: 12, year: 5 };
type ChartUnit = keyof typeof BAR_COUNTS;

const UNIT_OPTIONS: { value: ChartUnit; label: string }[] = [
  { value: 'week', label: 'Weeks' },
  { value: 'month', label: 'Months' },
  { value: 'year', label: 'Years' },
];

interface ProgressOverviewProps {
  activities: readonly ActivityRecords[];
}

export function ProgressOverview({ activities }: ProgressOverviewProps): ReactElement {
  const today = useToday();
  const [unit, setUnit] = useState<ChartUnit>('week');
  const [periodsAgo, setPeriodsAgo] = useState(0);
  const [chosenType, setChosenType] = useState<ActivityType | null>(null);

  const activityTypes = activities.map(({ activityType }) => activityType);
  // The last session of the chosen type may have been deleted since.
  const selectedType = activityTypes.find((type) => type === chosenType) ?? null;
  const pageIndex = Math.floor(periodsAgo / BAR_COUNTS[unit]);
  const range = getPeriodPage(unit, BAR_COUNTS[unit], pageIndex, today);
  const totalsQuery = useTotals(range, selectedType);

  function selectUnit(nextUnit: ChartUnit): void {
    setUnit(nextUnit);
    setPeriodsAgo(0);
  }

  return (
    <>
      <SegmentedControl label="Period" options={UNIT_OPTIONS} value={unit} onChange={selectUnit} />
      {activityTypes.length > 1 && (
        <ActivityFilter types={activityTypes} value={selectedType} onChange={setChosenType} />
      )}
      {totalsQuery.isSuccess ? (
        <TotalsCard series={totalsQuery.data} periodsAgo={periodsAgo} onSelect={setPeriodsAgo} />
      ) : (
        <QueryFallback query={totalsQuery} />
      )}
      {activities
        .filter(({ activityType }) => selectedType === null || activityType === selectedType)
        .map((activity) => (
          <RecordsCard key={activity.activityType} {...activity} />
        ))}
    </>
  );
}
