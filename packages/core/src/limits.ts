export const LIMITS = {
  routineName: 60,
  exerciseName: 40,
  participantName: 30,
  note: 500,
  exercises: 100,
  participants: 12,
  amount: 100_000,
  /** Exercises to do, over all rounds. */
  steps: 9900,
  exerciseNote: 80,
  sets: 20,
  blockSeconds: 6 * 3600,
  rounds: { station: 99, circuit: 20, interval: 99 },
  workSec: { min: 5, max: 600 },
  restSec: { min: 0, max: 600 },
  percent: { min: 0, max: 200, step: 5 },
  rememberedPeople: 100,
  startGapSec: 600,
  goalSeconds: { min: 45 * 60, max: 5 * 3600 },
  rememberedExercises: 40,
  idLength: 200,
  storedMs: 200 * 365 * 24 * 3_600_000,
  pastedCharacters: 10_000,
  typedSeconds: 100 * 3600 - 1,
} as const;

/** The first tests settle most texts, and a huge paste, without splitting them into characters. */
export const hasAtMost = (text: string, characters: number) =>
  text.length <= characters || (text.length <= characters * 2 && [...text].length <= characters);
