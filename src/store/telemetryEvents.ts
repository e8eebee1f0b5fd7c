import { currentMoment } from '../services/device/clockService';
import { telemetry } from '../services/telemetry/telemetryService';
import type { ScreenName, TimingName } from '../types/telemetry';

export function recordScreen(name: ScreenName): void {
  telemetry.record({ type: 'screen', name });
}

/** Call the result to record the time taken. */
export function startTiming(name: TimingName): () => void {
  const start = currentMoment().steady;
  return () => {
    const milliseconds = Math.round(currentMoment().steady - start);
    telemetry.record({ type: 'timing', name, milliseconds });
  };
}
