import { tagCodeSchema } from './tagCode.ts';

/** `setup` is the URL that Tapsake's own stickers carry until they are linked. */
export type TagUrlTarget = { kind: 'setup' } | { kind: 'tag'; code: string };

export function buildTagUrl(serverUrl: string, code: string): string {
  return `${serverUrl}/t/${code}`;
}

/** Returns null unless `url` is a tag URL or the setup URL of the server at `serverUrl`. */
export function parseTagUrl(serverUrl: string, url: string): TagUrlTarget | null {
  if (!url.toLowerCase().startsWith(`${serverUrl.toLowerCase()}/`)) return null;

  const path = url.slice(serverUrl.length).replace(/\/?([?#].*)?$/, '');
  if (path === '/setup') return { kind: 'setup' };

  const code = tagCodeSchema.safeParse(/^\/t\/(.+)$/i.exec(path)?.[1]);
  return code.success ? { kind: 'tag', code: code.data } : null;
}
