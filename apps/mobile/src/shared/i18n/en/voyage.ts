export const voyage = {} as const;
