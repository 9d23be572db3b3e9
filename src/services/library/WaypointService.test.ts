import {
  createMemoryApp,
  MEMORY_APP_START_MS,
  type MemoryApp,
} from '../../../dev/fakes/createMemoryApp';
import { seedLineTrack } from '../../../dev/testing/seedLineTrack';
import { UserFacingError } from '../../domain/errors';
import type { Position, Session, WaypointDetails } from '../../domain/model';
import type { WaypointOwner } from './WaypointService';

const POSITION: Position = { lat: 47.42, lon: 10.98, ele: 612 };
const SPRING: WaypointDetails = { name: 'Spring', category: 'water', note: 'Dry in August' };

let app: MemoryApp;
let trackId: string;
let session: Session;

beforeEach(async () => {
  app = await createMemoryApp();
  ({ trackId, session } = await seedLineTrack(app.services, 'Canal'));
});

function addWaypoint(name: string, owner: WaypointOwner = { trackId }) {
  return app.services.waypoints.addWaypoint(owner, POSITION, { ...SPRING, name });
}

function listWaypoints() {
  return app.services.waypoints.listWaypoints({ trackId });
}

async function listNames() {
  return (await listWaypoints()).map(({ name }) => name);
}

describe('addWaypoint', () => {
  it('stores the details, the position and the time', async () => {
    await addWaypoint(' Spring ');

    expect(await listWaypoints()).toEqual([
      {
        ...SPRING,
        ...POSITION,
        id: expect.any(String),
        trackId,
        sessionId: null,
        createdAt: MEMORY_APP_START_MS,
      },
    ]);
  });

  it.each([
    ['a blank name', ' '],
    ['a name of 61 characters', 'a'.repeat(61)],
  ])('rejects %s', async (_, name) => {
    await expect(addWaypoint(name)).rejects.toThrow(UserFacingError);
  });
});

describe('listWaypoints', () => {
  it('returns waypoints in the order of their creation', async () => {
    await addWaypoint('Summit');
    await addWaypoint('Hut');

    expect(await listNames()).toEqual(['Summit', 'Hut']);
  });

  it('leaves out the waypoints of other tracks', async () => {
    const other = await seedLineTrack(app.services, 'Park');
    await addWaypoint('Bench', { trackId: other.trackId });

    expect(await listNames()).toEqual([]);
  });

  it('keeps a waypoint whose session was deleted', async () => {
    await addWaypoint('Spring', { trackId, sessionId: session.id });

    await app.services.sessions.deleteSession(session);

    expect(await listNames()).toEqual(['Spring']);
  });
});

describe('updateWaypoint', () => {
  it('changes the details and keeps the position', async () => {
    await addWaypoint('Spring');
    const [waypoint] = await listWaypoints();
    const details: WaypointDetails = { name: 'Hut', category: 'shelter', note: '' };

    await app.services.waypoints.updateWaypoint(waypoint.id, details);

    expect(await listWaypoints()).toEqual([{ ...waypoint, ...details }]);
  });

  it('rejects a blank name', async () => {
    await addWaypoint('Spring');
    const [{ id }] = await listWaypoints();

    const update = app.services.waypoints.updateWaypoint(id, { ...SPRING, name: '' });

    await expect(update).rejects.toThrow(UserFacingError);
  });
});

describe('deleteWaypoint', () => {
  it('deletes only the given waypoint', async () => {
    await addWaypoint('Summit');
    await addWaypoint('Hut');
    const [summit] = await listWaypoints();

    await app.services.waypoints.deleteWaypoint(summit.id);

    expect(await listNames()).toEqual(['Hut']);
  });
});
