export const LIMITS = {
  routineName: 60,
  exerciseName: 40,
  participantName: 30,
  note: 500,
  exercises: 100,
  participants: 12,
  amount: 100_000,
  rounds: { station: 20, circuit: 20, interval: 99 },
  workSec: { min: 5, max: 600 },
  restSec: { min: 0, max: 600 },
  percent: { min: 0, max: 200, step: 5 },
  typedSeconds: 100 * 3600 - 1,
} as const;
