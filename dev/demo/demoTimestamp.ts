/** Before every demo swim and every edit in the app, so that seeding again overwrites nothing. */
export const DEMO_UPDATED_AT = '2015-01-01T00:00:00.000Z';
