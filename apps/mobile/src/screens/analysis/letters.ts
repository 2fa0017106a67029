/** Compared workouts are A to E, oldest first. */
export const letterOf = (column: number) => 'ABCDE'.charAt(column);
