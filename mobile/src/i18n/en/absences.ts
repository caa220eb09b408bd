export const absences = {} as const;
