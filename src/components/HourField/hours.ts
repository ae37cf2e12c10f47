/** On a day when no clock changes, so that every hour exists. */
export const timeAtHour = (hour: number) => new Date(2001, 0, 15, hour);

export const formatHour = (hour: number) => `${hour % 12 || 12}:00 ${hour < 12 ? 'AM' : 'PM'}`;
