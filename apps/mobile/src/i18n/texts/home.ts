import type { Texts } from './types';

export const home = {
  title: ['Training', 'Training'],
  heroOverline: ['Runs and stations', 'Läufe und Stationen'],
  heroTitle: ['Ready when you are', 'Bereit, wenn du es bist'],
  heroLive: ['Your workout is under way', 'Dein Training läuft'],
  start: ['Start workout', 'Training starten'],
  caption: ['Timed and kept on this phone', 'Alles bleibt auf diesem Handy'],
  station: ['One exercise after another, each timed', 'Eine Übung nach der anderen, jede gestoppt'],
  circuit: ['Rounds with targets and your values', 'Runden mit Zielen und deinen Werten'],
  race: ['8 runs and 8 stations, scaled to you', '8 Läufe und 8 Stationen, frei skaliert'],
  interval: ['Work and rest on a countdown', 'Belastung und Erholung im Countdown'],
  recent: ['Recent workouts', 'Letzte Trainings'],
  empty: ['No workouts yet', 'Noch keine Trainings'],
  emptyHint: [
    'Pick a mode above to build your first one.',
    'Wähle oben einen Modus für dein erstes Training.',
  ],
  more: ['More', 'Mehr'],
} satisfies Texts;
