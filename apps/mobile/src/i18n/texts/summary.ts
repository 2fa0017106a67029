import type { Texts } from './types';

export const summary = {
  title: ['Summary', 'Auswertung'],
  detailTitle: ['Workout', 'Training'],
  newBest: [
    'New best: {{difference}} against {{best}}',
    'Neue Bestzeit: {{difference}} gegenüber {{best}}',
  ],
  againstBest: [
    '{{difference}} against your best of {{best}}',
    '{{difference}} gegenüber deiner Bestzeit von {{best}}',
  ],
  withoutManual: ['without manual pauses', 'ohne manuelle Pausen'],
  phases: ['Phases', 'Phasen'],
  phasesAgainstBest: [
    'With the difference to your previous best',
    'Mit dem Abstand zur bisherigen Bestzeit',
  ],
  pace: ['{{pace}} /km', '{{pace}} /km'],
  slowdown: ['First to last run', 'Erster bis letzter Lauf'],
  bestSplits: ['New best splits', 'Neue beste Teilzeiten'],
  locked: [
    'This workout locked its template, so later attempts stay comparable.',
    'Dieses Training hat seine Vorlage gesperrt, damit spätere Versuche vergleichbar bleiben.',
  ],
  trend: ['Attempts on this template', 'Versuche mit dieser Vorlage'],
  attempt: ['No. {{number}}', 'Nr. {{number}}'],
  finishTime: ['Finish time', 'Zielzeit'],
  again: ['Do it again', 'Wiederholen'],
  story: ['Story image', 'Story-Bild'],
  compare: ['Compare', 'Vergleichen'],
  unreadable: ['This workout cannot be read', 'Dieses Training ist nicht lesbar'],
  bestSplit: ['Best split', 'Beste Teilzeit'],
} satisfies Texts;
