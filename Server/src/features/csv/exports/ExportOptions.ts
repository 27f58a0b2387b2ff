import type { Response } from 'express';
import type { Pool } from 'pg';

export interface ExportOptions {
  pool: Pool;
  response: Response;
  orgId: string;
  fileName: string;
  /** Formats in the organization's time zone. */
  formatTimestamp: (timestamp: string | null) => string;
}
