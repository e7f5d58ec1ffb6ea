import type { Workday } from '@/db/schema';
import { useSession } from '@/features/auth/session-context';
import { useRecording } from '@/features/workday/components/RecordingProvider';

export function useRecordingMode(workday: Workday): 'recording' | 'routeOff' | 'elsewhere' {
  const { deviceId } = useSession();
  const { access } = useRecording();
  if (workday.deviceId !== deviceId) return 'elsewhere';
  return workday.routeEnabled && (access ?? 'granted') === 'granted' ? 'recording' : 'routeOff';
}
