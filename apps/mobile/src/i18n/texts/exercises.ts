import type { Texts } from './types';

export const exercises = {
  run: ['Run', 'Lauf'],
  ski: ['Ski erg', 'Skiergometer'],
  sledPush: ['Sled push', 'Schlitten schieben'],
  sledPull: ['Sled pull', 'Schlitten ziehen'],
  burpees: ['Burpee broad jumps', 'Burpee-Weitsprünge'],
  row: ['Row', 'Rudern'],
  carry: ['Farmers carry', 'Farmers Carry'],
  lunges: ['Sandbag lunges', 'Ausfallschritte mit Sandsack'],
  wallBalls: ['Wall balls', 'Wall Balls'],
  squats: ['Squats', 'Kniebeugen'],
  pushUps: ['Push-ups', 'Liegestütze'],
  pullUps: ['Pull-ups', 'Klimmzüge'],
  swings: ['Kettlebell swings', 'Kettlebell-Swings'],
  boxJumps: ['Box jumps', 'Kastensprünge'],
  sitUps: ['Sit-ups', 'Sit-ups'],
  plank: ['Plank', 'Unterarmstütz'],
} satisfies Texts;
