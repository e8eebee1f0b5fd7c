import type { TelemetryEvent } from '../../types/telemetry';

export interface TelemetryService {
  record(event: TelemetryEvent): void;
  /** Disabling also drops whatever is queued. */
  setEnabled(isEnabled: boolean): void;
}

const QUEUE_MAX = 200;

/** Holds the newest events in memory and sends nothing. It stays off until the user's choice is read. */
function localTelemetry(): TelemetryService & { queued(): TelemetryEvent[] } {
  let queue: TelemetryEvent[] | null = null;
  return {
    record(event) {
      queue &&= [...queue, event].slice(-QUEUE_MAX);
    },
    setEnabled(isEnabled) {
      queue = isEnabled ? (queue ?? []) : null;
    },
    queued: () => queue ?? [],
  };
}

export const telemetry = localTelemetry();
