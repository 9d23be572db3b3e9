/**
 * Migration `n` upgrades the database from `user_version` n to n + 1. Append new migrations and
 * never edit a released one.
 */
export const MIGRATIONS: readonly string[] = [
  `
  CREATE TABLE tracks (
    id TEXT PRIMARY KEY,
    name TEXT NOT NULL,
    activityType TEXT NOT NULL,
    createdAt INTEGER NOT NULL,
    source TEXT NOT NULL,
    distanceM REAL NOT NULL,
    ascentM REAL NOT NULL,
    outline TEXT NOT NULL,
    startLat REAL NOT NULL,
    startLon REAL NOT NULL,
    lastActivityAt INTEGER NOT NULL,
    bestSessionId TEXT REFERENCES sessions (id) ON DELETE SET NULL DEFERRABLE INITIALLY DEFERRED,
    routeSessionId TEXT REFERENCES sessions (id) ON DELETE SET NULL DEFERRABLE INITIALLY DEFERRED
  );
  CREATE INDEX tracks_by_last_activity ON tracks (lastActivityAt, id);
  CREATE INDEX tracks_by_start ON tracks (startLat);
  CREATE INDEX tracks_by_best_session ON tracks (bestSessionId);
  CREATE INDEX tracks_by_route_session ON tracks (routeSessionId);

  CREATE TABLE route_points (
    trackId TEXT NOT NULL REFERENCES tracks (id) ON DELETE CASCADE,
    seq INTEGER NOT NULL,
    lat REAL NOT NULL,
    lon REAL NOT NULL,
    ele REAL,
    segmentIndex INTEGER NOT NULL,
    PRIMARY KEY (trackId, seq)
  ) WITHOUT ROWID;

  CREATE TABLE sessions (
    id TEXT PRIMARY KEY,
    trackId TEXT REFERENCES tracks (id) ON DELETE CASCADE,
    state TEXT NOT NULL,
    activityType TEXT NOT NULL,
    startedAt INTEGER NOT NULL,
    endedAt INTEGER NOT NULL,
    utcOffsetMin INTEGER NOT NULL,
    weightKg REAL NOT NULL,
    isAutoPauseEnabled INTEGER NOT NULL,
    isRace INTEGER NOT NULL,
    isEligibleForBest INTEGER NOT NULL,
    note TEXT NOT NULL,
    movingTimeS INTEGER NOT NULL,
    elapsedTimeS INTEGER NOT NULL,
    distanceM REAL NOT NULL,
    avgSpeedMps REAL NOT NULL,
    maxSpeedMps REAL NOT NULL,
    ascentM REAL NOT NULL,
    descentM REAL NOT NULL,
    minEleM REAL,
    maxEleM REAL,
    calories INTEGER NOT NULL,
    CHECK ((state = 'finished') = (trackId IS NOT NULL))
  );
  CREATE INDEX sessions_by_track ON sessions (trackId, startedAt);
  CREATE INDEX sessions_by_time ON sessions (startedAt, endedAt);
  CREATE INDEX sessions_by_activity_type ON sessions (activityType, state);
  CREATE UNIQUE INDEX one_active_session ON sessions ((trackId IS NULL)) WHERE trackId IS NULL;

  CREATE TABLE track_points (
    sessionId TEXT NOT NULL REFERENCES sessions (id) ON DELETE CASCADE,
    seq INTEGER NOT NULL,
    t INTEGER NOT NULL,
    lat REAL NOT NULL,
    lon REAL NOT NULL,
    ele REAL,
    accuracyM REAL,
    speedMps REAL,
    segmentIndex INTEGER NOT NULL,
    PRIMARY KEY (sessionId, seq)
  ) WITHOUT ROWID;

  CREATE TABLE recording_checkpoints (
    sessionId TEXT PRIMARY KEY REFERENCES sessions (id) ON DELETE CASCADE,
    checkpoint TEXT NOT NULL
  );

  CREATE TABLE session_efforts (
    sessionId TEXT NOT NULL REFERENCES sessions (id) ON DELETE CASCADE,
    kind TEXT NOT NULL,
    activityType TEXT NOT NULL,
    value REAL NOT NULL,
    PRIMARY KEY (sessionId, kind)
  ) WITHOUT ROWID;
  CREATE INDEX session_efforts_by_value ON session_efforts (activityType, kind, value);

  CREATE TABLE waypoints (
    id TEXT PRIMARY KEY,
    trackId TEXT REFERENCES tracks (id) ON DELETE CASCADE,
    sessionId TEXT REFERENCES sessions (id) ON DELETE SET NULL,
    name TEXT NOT NULL,
    category TEXT NOT NULL,
    note TEXT NOT NULL,
    lat REAL NOT NULL,
    lon REAL NOT NULL,
    ele REAL,
    createdAt INTEGER NOT NULL
  );
  CREATE INDEX waypoints_by_track ON waypoints (trackId);
  CREATE INDEX waypoints_by_session ON waypoints (sessionId);

  CREATE TABLE settings (
    id INTEGER PRIMARY KEY CHECK (id = 1),
    weightKg REAL NOT NULL,
    units TEXT NOT NULL,
    sampleIntervalS INTEGER NOT NULL,
    mapStyle TEXT NOT NULL,
    autoPause INTEGER NOT NULL,
    voiceCues INTEGER NOT NULL
  );

  CREATE TABLE emergency_contact (
    id INTEGER PRIMARY KEY CHECK (id = 1),
    name TEXT NOT NULL,
    template TEXT NOT NULL
  );
  `,
];
