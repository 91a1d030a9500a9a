export const METRO_URL = `http://127.0.0.1:${process.env.RCT_METRO_PORT ?? 8081}`;

/** Playwright's global setup. It keeps Metro's first build out of the tests' timeouts, and reports a build error once. */
export default async function buildPreviewBundle() {
  const response = await fetch(`${METRO_URL}/dev/index.bundle?platform=web`);
  const responseText = await response.text();
  if (!response.ok) {
    throw new Error(`Metro answered status=${response.status}: ${responseText}`);
  }
}
