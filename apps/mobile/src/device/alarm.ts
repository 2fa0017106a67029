type Alarm = { dueMs: number; ring: () => void };

const alarms = new Set<Alarm>();

/** A timeout that `ringDueAlarms` can also fire, since Android stops timers in the background. Gives a way to cancel it. */
export function setAlarm(call: () => void, ms = 0): () => void {
  const timer = setTimeout(ring, ms);
  const alarm = { dueMs: performance.now() + ms, ring };
  alarms.add(alarm);

  function cancel() {
    clearTimeout(timer);
    alarms.delete(alarm);
  }

  function ring() {
    cancel();
    call();
  }

  return cancel;
}

/** Also those that the ringing ones set for right now. */
export function ringDueAlarms() {
  for (const alarm of alarms) if (alarm.dueMs <= performance.now()) alarm.ring();
}
