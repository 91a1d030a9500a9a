/** Returns the page's `apiUrl` query parameter, or else the address of the API that `npm run dev` starts. */
export function getDevApiUrl() {
  const { search, hostname } = window.location;
  return new URLSearchParams(search).get('apiUrl') ?? `http://${hostname}:${process.env.EXPO_PUBLIC_API_PORT || 8000}`;
}
