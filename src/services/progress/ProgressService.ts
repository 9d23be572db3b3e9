import type { ActivityType } from '../../domain/model';
import type { PeriodRange, PeriodUnit } from '../../domain/progress/periods';
import type { PersonalRecord } from '../../domain/progress/records';
import { fillPeriods, type PeriodTotals } from '../../domain/progress/totals';
import type { Database } from '../../storage/Database';
import {
  hasSessionBefore,
  selectActivityTypes,
  selectPeriodTotals,
  selectRecords,
} from '../../storage/progress';

export interface TotalsSeries {
  unit: PeriodUnit;
  /** Every period of the range, earliest first. */
  periods: PeriodTotals[];
  /** True when a session precedes the range. */
  hasEarlierSessions: boolean;
}

export interface ActivityRecords {
  activityType: ActivityType;
  records: PersonalRecord[];
}

export class ProgressService {
  constructor(private readonly database: Database) {}

  /** Sums the sessions of `activityType`, or of all types when it is null. */
  getTotals(range: PeriodRange, activityType: ActivityType | null = null): Promise<TotalsSeries> {
    return this.database.read(async (sql) => ({
      unit: range.unit,
      periods: fillPeriods(range, await selectPeriodTotals(sql, range, activityType)),
      hasEarlierSessions: await hasSessionBefore(sql, range.start, activityType),
    }));
  }

  /** Returns one entry for each activity type that has a session. */
  listRecords(): Promise<ActivityRecords[]> {
    return this.database.read(async (sql) => {
      const activityTypes = await selectActivityTypes(sql);
      const records = await selectRecords(sql);
      return activityTypes.map((activityType) => ({
        activityType,
        records: records.filter((record) => record.activityType === activityType),
      }));
    });
  }
}
