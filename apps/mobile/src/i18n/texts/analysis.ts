import type { Texts } from './types';

export const analysis = {
  caption: ['See where time was won and lost', 'Zeit gewonnen, Zeit verloren'],
  tooFew: [
    'Complete at least two workouts to compare.',
    'Schließe mindestens zwei Trainings ab, um zu vergleichen.',
  ],
  combination: ['Choose a combination', 'Wähle eine Kombination'],
  combinationHint: [
    'Races compare only at the same station and run percentages.',
    'Rennen sind nur mit denselben Stations- und Laufprozenten vergleichbar.',
  ],
  choose: ['Choose {{min}} to {{max}} workouts', 'Wähle {{min}} bis {{max}} Trainings'],
  compare: ['Compare {{count}} workouts', '{{count}} Trainings vergleichen'],
  title: ['Comparison', 'Vergleich'],
  count: [
    'Choose two to five workouts that can be read.',
    'Wähle zwei bis fünf lesbare Trainings.',
  ],
  modes: [
    'Only workouts of the same mode can be compared.',
    'Nur Trainings desselben Modus sind vergleichbar.',
  ],
  scalings: [
    'Only races with the same percentages can be compared.',
    'Nur Rennen mit denselben Prozentwerten sind vergleichbar.',
  ],
  differs: ['Other exercises or targets than A', 'Andere Übungen oder Ziele als A'],
  differsRace: ['Other base targets or loads than A', 'Andere Basisziele oder Gewichte als A'],
  against: ['{{letter}} against A', '{{letter}} gegenüber A'],
  won: ['Most time won', 'Am meisten gewonnen'],
  lost: ['Most time lost', 'Am meisten verloren'],
  nowhere: ['Nowhere', 'Nirgends'],
  totalTime: ['Total time', 'Gesamtzeit'],
  activeAndPause: ['Active and pause time', 'Aktive Zeit und Pausen'],
  splits: ['Split by split', 'Phase für Phase'],
  splitsHint: [
    'Differences are against A. Tap an exercise to zoom in.',
    'Abstände gelten gegenüber A. Tippe auf eine Übung für Details.',
  ],
  distribution: ['Time across phases', 'Zeit nach Phasen'],
  other: ['Other exercises', 'Übrige Übungen'],
  shown: ['Workout shown', 'Gezeigtes Training'],
  noTime: ['This workout took under a second.', 'Dieses Training dauerte keine Sekunde.'],
} satisfies Texts;
