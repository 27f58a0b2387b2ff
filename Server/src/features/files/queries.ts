import { type Database, executeStatement, queryOptionalRow } from '../../database/query.ts';

export interface StoredFile {
  id: string;
  name: string;
  mimeType: 'image/jpeg' | 'application/pdf';
  byteCount: number;
  width: number | null;
  height: number | null;
}

export async function insertFile(database: Database, file: StoredFile): Promise<void> {
  await executeStatement(
    database,
    `INSERT INTO files (id, name, mime_type, byte_count, width, height)
     VALUES ($1, $2, $3, $4, $5, $6)`,
    [file.id, file.name, file.mimeType, file.byteCount, file.width, file.height],
  );
}

export function findFile(database: Database, fileId: string): Promise<StoredFile | null> {
  return queryOptionalRow(
    database,
    `SELECT id, name, mime_type AS "mimeType", byte_count AS "byteCount", width, height
     FROM files WHERE id = $1`,
    [fileId],
  );
}
