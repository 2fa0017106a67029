import type { Texts } from './types';

export const heart = {
  title: ['Heart rate', 'Herzfrequenz'],
  noData: ['No heart-rate data.', 'Keine Herzfrequenzdaten.'],
  owner: ['Of the phone’s owner', 'Der Person, der das Handy gehört'],
  average: ['Average', 'Schnitt'],
  maximum: ['Maximum', 'Maximum'],
  bpm: ['{{bpm}} bpm', '{{bpm}} bpm'],
  hottest: ['Hottest phase: {{name}}', 'Intensivste Phase: {{name}}'],
  columns: ['Average / maximum', 'Schnitt / Maximum'],
  pauses: ['Pauses', 'Pausen'],
  curve: [
    'Heart-rate curve with a band for each phase',
    'Herzfrequenzkurve mit einem Band je Phase',
  ],
} satisfies Texts;
