const DEVELOPMENT_API_PORT = 8000;

/**
 * Returns `configuredUrl`, or else the API beside the dev server at `devServerHost` (`host:port`),
 * so that a development build on the same network needs no setting.
 */
export function resolveApiUrl(configuredUrl?: string, devServerHost?: string): string {
  if (configuredUrl) return configuredUrl;
  if (!devServerHost) throw new Error('API_URL was not set when this app was built');
  return `http://${new URL(`http://${devServerHost}`).hostname}:${DEVELOPMENT_API_PORT}`;
}
