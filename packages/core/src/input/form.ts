import type { Problem, Reading } from './text';

/** Problems by field, in the order of the form. */
export type Problems = Readonly<Record<string, Problem>>;

/** `preview` is there in spite of problems, with what could be read. */
export type FormReading<Value> = { preview: Value } & (
  { value: Value; problems?: undefined } | { value?: undefined; problems: Problems }
);

export type Form = ReturnType<typeof createForm>;

/** Gathers every field's problem, so that one attempt shows them all. */
export function createForm() {
  const problems: Record<string, Problem> = {};
  return {
    take<Value>(field: string, reading: Reading<Value>): Value | undefined {
      if (reading.problem) problems[field] = reading.problem;
      return reading.value;
    },
    include<Value>(part: FormReading<Value>): Value {
      Object.assign(problems, part.problems);
      return part.preview;
    },
    refuse(field: string, problem: Problem) {
      problems[field] = problem;
    },
    close<Value>(value: Value): FormReading<Value> {
      return Object.keys(problems).length > 0
        ? { preview: value, problems }
        : { preview: value, value };
    },
  };
}
