import type { Problem } from '../input/text';
import type { Doubt } from './exercise';
import type { Line } from './lines';

/** The first of each is what holds until the user answers. */
export const CHOICES = {
  line: ['note', 'exercise', 'drop'],
  inside: ['inside', 'after'],
  after: ['after', 'inside'],
  emom: ['inTurn', 'together'],
  tabata: ['oneByOne', 'inTurn'],
  max: ['fills', 'repeats'],
} as const;

export type Answer = (typeof CHOICES)[keyof typeof CHOICES][number];

/** By a question's key, so that they outlast edits to other lines. */
export type Answers = Readonly<Record<string, Answer>>;

export type Question = {
  key: string;
  line: number;
  text: string;
  kind: keyof typeof CHOICES;
  reason?: Doubt | Problem;
  answer?: Answer;
};

/** Where in the text something is said. */
export type Spot = { line: Line; at: number };

/** How the reader gives up on a line, and asks which of two readings is meant. */
export type Asker = {
  doubt(spot: Spot, reason: Doubt | Problem): void;
  ask(spot: Spot, kind: Exclude<Question['kind'], 'line'>): Answer;
};

export function questionAt({ line, at }: Spot, kind: Question['kind'], answers: Answers): Question {
  const rest = line.text.slice(at).replace(/\*\*/g, '');
  const text = rest.includes('(') ? rest : rest.replace(/\)$/, '');
  const key = `${kind}:${text}`;
  return { key, line: line.index, text, kind, answer: answers[key] };
}

export const answerTo = ({ answer, kind }: Question) => answer ?? CHOICES[kind][0];
