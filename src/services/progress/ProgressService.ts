import type { Database } from '../../storage/Database';

export class ProgressService {
  constructor(readonly database: Database) {}
}
