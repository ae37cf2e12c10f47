const OPERATIONS = {
  '+': (a: number, b: number) => a + b,
  '-': (a: number, b: number) => a - b,
  '*': (a: number, b: number) => a * b,
  '/': (a: number, b: number) => a / b,
};
const MAX_DIGITS = 10;

export type Operator = keyof typeof OPERATIONS;
export type CalculatorKey =
  `${0 | 1 | 2 | 3 | 4 | 5 | 6 | 7 | 8 | 9}` | '.' | Operator | '=' | 'erase' | 'clear';

/** A four-function calculator. Like a pocket one, it works from left to right. */
export interface Calculation {
  total: number;
  operator: Operator | null;
  /** The number being typed. Empty while the total shows. */
  entry: string;
}

export const CLEARED: Calculation = { total: 0, operator: null, entry: '' };

function settled({ total, operator, entry }: Calculation): number {
  if (!entry) return total;
  return operator ? OPERATIONS[operator](total, Number(entry)) : Number(entry);
}

export function pressKey(calculation: Calculation, key: CalculatorKey): Calculation {
  const { entry } = calculation;
  switch (key) {
    case 'clear':
      return CLEARED;
    case 'erase':
      return entry ? { ...calculation, entry: entry.slice(0, -1) || '0' } : calculation;
    case '+':
    case '-':
    case '*':
    case '/':
    case '=':
      return { total: settled(calculation), operator: key === '=' ? null : key, entry: '' };
    case '.':
      return entry.includes('.') ? calculation : { ...calculation, entry: `${entry || '0'}.` };
    default:
      if (entry.replace('.', '').length >= MAX_DIGITS) return calculation;
      return { ...calculation, entry: entry === '0' ? key : entry + key };
  }
}

/** Null after a division by zero. */
export function readout({ total, entry }: Calculation): string | null {
  if (entry) return entry;
  return Number.isFinite(total) ? String(Number(total.toPrecision(MAX_DIGITS))) : null;
}
