/** Fetches a path of the app's own origin, or a blob: or data: URL. Rejects for any other origin. */
export async function fetchSameOrigin(url) {
  // eslint-disable-next-line no-restricted-globals -- The same-origin mode cannot reach another host.
  const response = await fetch(url, { mode: 'same-origin' });
  if (!response.ok) throw new Error(`GET ${url} returned status ${response.status}.`);
  return response;
}
