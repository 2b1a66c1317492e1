export const cvDetail = {} as const;
