export const DEVELOPMENT_PORTS = { api: 8000, platforms: 8001, app: 8081 };

export function getLoopbackUrl(port: number): string {
  return `http://127.0.0.1:${port}`;
}
