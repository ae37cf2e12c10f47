export const ALLOWANCES = {
  free: { questionsADay: 20, coachMessagesADay: 20, fullMocksAMonth: 1, freezesAWeek: 1 },
  pro: {
    questionsADay: Infinity,
    coachMessagesADay: 300,
    fullMocksAMonth: Infinity,
    freezesAWeek: 3,
  },
} as const;
