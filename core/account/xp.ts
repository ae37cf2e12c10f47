export const XP = { rightAnswer: 10, wrongAnswer: 2, card: 1, dailyTen: 50 } as const;

export const xpForAnswer = (correct: boolean): number =>
  correct ? XP.rightAnswer : XP.wrongAnswer;
