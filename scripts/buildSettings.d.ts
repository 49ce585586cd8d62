export interface BuildSettings {
  LANEWAY_CLIENT_ID?: string;
  LANEWAY_GITHUB_URL: string;
  LANEWAY_SERVICE_URL?: string;
}

export function readBuildSettings(): BuildSettings;
export function assertUsable(
  settings: BuildSettings,
  build: {isRelease: boolean},
): void;
