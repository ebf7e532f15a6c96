// The iOS simulator shares this port with its host; Android does by `adb reverse`.
const DEBUG_API_URL = 'http://127.0.0.1:8000';

export function resolveApiUrl(
  configuredUrl: string | undefined,
  { isDebug }: { isDebug: boolean },
): string {
  if (!isDebug && !configuredUrl?.startsWith('https://')) {
    throw new Error(
      `LINTEL_API_URL must be an https URL in a release build, got ${configuredUrl}`,
    );
  }
  return (configuredUrl || DEBUG_API_URL).replace(/\/+$/, '');
}
