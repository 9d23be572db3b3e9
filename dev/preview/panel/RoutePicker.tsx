import { type ReactElement, useState } from 'react';

import { AppText } from '../../../src/components/AppText';
import type { TrackSummary } from '../../../src/domain/model';
import { SAMPLE_ROUTE_NAMES } from '../../samples/routes';
import { createSampleRoute, createTrackRoute, loadGpxRoute } from '../athleteRoutes';
import { Chip, ChipRow } from './Chip';
import type { PanelProps } from './PanelProps';
import { usePolledValue } from './usePolledValue';

const RECENT_TRACK_COUNT = 20;

export function RoutePicker({ preview }: PanelProps): ReactElement {
  const { adapters, services, simulator } = preview;
  const routeName = usePolledValue(() => simulator.athlete.route.name);
  const [savedTracks, setSavedTracks] = useState<TrackSummary[] | null>(null);
  const [errorText, setErrorText] = useState<string | null>(null);

  function runAction(action: () => Promise<void>): void {
    setErrorText(null);
    setSavedTracks(null);
    action().catch((error: Error) => setErrorText(error.message));
  }

  async function listSavedTracks(): Promise<void> {
    setSavedTracks(await services.tracks.listTracks({ offset: 0, limit: RECENT_TRACK_COUNT }));
  }

  async function chooseTrack(track: TrackSummary): Promise<void> {
    await simulator.chooseRoute(createTrackRoute(track, await services.tracks.getRoute(track.id)));
  }

  async function chooseGpxFile(): Promise<void> {
    const [file] = await adapters.files.pickFiles({ allowsMultiple: false });
    if (!file) return;
    await simulator.chooseRoute(await loadGpxRoute(file).finally(() => file.release()));
  }

  return (
    <>
      <ChipRow label="Route">
        {SAMPLE_ROUTE_NAMES.map((name) => (
          <Chip
            key={name}
            label={name}
            role="radio"
            isChecked={name === routeName}
            onPress={() => runAction(() => simulator.chooseRoute(createSampleRoute(name)))}
          />
        ))}
        <Chip label="Saved track…" onPress={() => runAction(listSavedTracks)} />
        <Chip label="GPX file…" onPress={() => runAction(chooseGpxFile)} />
      </ChipRow>
      {savedTracks && (
        <ChipRow label={savedTracks.length > 0 ? 'Saved' : 'None saved'}>
          {savedTracks.map((track) => (
            <Chip
              key={track.id}
              label={track.name}
              onPress={() => runAction(() => chooseTrack(track))}
            />
          ))}
        </ChipRow>
      )}
      {errorText !== null && (
        <AppText role="alert" variant="label" color="danger">
          {errorText}
        </AppText>
      )}
    </>
  );
}
