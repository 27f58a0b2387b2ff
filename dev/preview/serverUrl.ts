/** The origin of the API: the page's `serverUrl` query parameter, else `VITE_SERVER_URL`. */
export const SERVER_URL =
  new URLSearchParams(location.search).get('serverUrl') ??
  import.meta.env.VITE_SERVER_URL ??
  'http://localhost:3000';
