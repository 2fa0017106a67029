import { randomUUID } from 'expo-crypto';

/** Ids need only be unique, so a workout does not depend on the system's generator. */
export function newId(): string {
  try {
    return randomUUID();
  } catch {
    return `${Date.now().toString(36)}-${Math.random().toString(36).slice(2)}`;
  }
}
