export const strava = {} as const;
