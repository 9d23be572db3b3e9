import { buildGpx, createGpxFileName } from '../../domain/gpx/buildGpx';
import type { Session, Track } from '../../domain/model';
import type { Database } from '../../storage/Database';
import { selectRoutePoints, selectTrackPoints } from '../../storage/points';
import { selectWaypoints } from '../../storage/waypoints';
import type { Files } from '../adapters';
import { TimeSlicer } from '../TimeSlicer';

async function* sliceChunks(chunks: Iterable<string>): AsyncGenerator<string> {
  const slicer = new TimeSlicer();
  for (const chunk of chunks) {
    yield chunk;
    await slicer.yieldIfDue();
  }
}

export class GpxExporter {
  constructor(
    private readonly database: Database,
    private readonly files: Files,
  ) {}

  /** Shares the points of `session`, or the route when it is null, with the track's waypoints. */
  async exportTrack(track: Track, session: Session | null): Promise<void> {
    const { points, waypoints } = await this.database.read(async (sql) => ({
      points: await (session
        ? selectTrackPoints(sql, session.id)
        : selectRoutePoints(sql, track.id)),
      waypoints: await selectWaypoints(sql, { trackId: track.id }),
    }));
    const { activityType } = session ?? track;
    const content = {
      name: track.name,
      note: session?.note ?? '',
      activityType,
      points,
      waypoints,
    };
    await this.files.shareFile({
      name: createGpxFileName(track, session),
      mimeType: 'application/gpx+xml',
      chunks: sliceChunks(buildGpx(content)),
    });
  }
}
