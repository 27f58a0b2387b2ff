import { z } from 'zod';

export const siteKindSchema = z.enum(['site', 'van', 'warehouse']);
export type SiteKind = z.infer<typeof siteKindSchema>;
