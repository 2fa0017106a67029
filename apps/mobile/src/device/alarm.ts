/** A timeout. Gives a way to cancel it. */
export function setAlarm(call: () => void, ms = 0): () => void {
  const timer = setTimeout(call, ms);
  return () => clearTimeout(timer);
}
