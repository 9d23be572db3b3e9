import type { ReactElement } from 'react';

import { Card } from '../../components/Card';
import type { IconName } from '../../components/Icon';
import { IconHeading } from '../../components/IconHeading';
import { ProgressBar } from '../../components/ProgressBar';
import { formatCount } from '../../domain/format';
import type { FileResult, ImportState } from '../../services/transfer/ImportQueue';
import type { Tone } from '../../theme/tokens';

interface Headline {
  icon: IconName;
  tone: Tone;
  title: string;
  message: string;
}

function countResults(results: readonly FileResult[], status: FileResult['status']): number {
  return results.filter((result) => result.status === status).length;
}

function describeOutcome(results: readonly FileResult[]): Headline {
  const importedCount = countResults(results, 'imported');
  const message = 'Your tracks are unchanged.';
  if (importedCount === 0 && countResults(results, 'cancelled') > 0) {
    return { icon: 'close', tone: 'neutral', title: 'Import cancelled', message };
  }
  if (importedCount === 0) {
    return { icon: 'file-alert-outline', tone: 'danger', title: 'Nothing imported', message };
  }

  const tracks = results.flatMap((result) => (result.status === 'imported' ? result.tracks : []));
  const sessionCount = tracks.filter(({ session }) => session !== null).length;
  const counts = [
    [sessionCount, 'session'],
    [tracks.length - sessionCount, 'route'],
    [tracks.reduce((sum, { waypointCount }) => sum + waypointCount, 0), 'waypoint'],
  ] as const;
  const files = formatCount(results.length, 'file');
  const isComplete = importedCount === results.length;
  return {
    icon: 'check-bold',
    tone: isComplete ? 'success' : 'gold',
    title: isComplete ? `${files} imported` : `${importedCount} of ${files} imported`,
    message: counts
      .filter(([count]) => count > 0)
      .map(([count, noun]) => formatCount(count, noun))
      .join(' · '),
  };
}

function describeProgress({ fileNames, results }: ImportState): Headline {
  const fileNumber = Math.min(results.length + 1, fileNames.length);
  return {
    icon: 'tray-arrow-down',
    tone: 'primary',
    title: fileNames.length > 1 ? `Importing ${fileNumber} of ${fileNames.length}` : 'Importing',
    message: 'Keep Retrace open until this is done.',
  };
}

export function ImportSummary({ state }: { state: ImportState }): ReactElement {
  const { phase, fileNames, results, filePercent } = state;
  const isFinished = phase === 'finished';
  const { icon, tone, title, message } = isFinished
    ? describeOutcome(results)
    : describeProgress(state);
  return (
    <Card>
      <IconHeading icon={icon} tone={tone} title={title} subtitle={message} />
      {!isFinished && (
        <ProgressBar
          label={fileNames[results.length] ?? 'Looking for repeats of your tracks'}
          percent={Math.floor((100 * results.length + filePercent) / fileNames.length)}
        />
      )}
    </Card>
  );
}
