import { t } from 'i18next';
import { SECOND } from '../../../core/time/dates';

export function durationInWords(milliseconds: number): string {
  const whole = Math.round(milliseconds / SECOND);
  const minutes = Math.floor(whole / 60);
  return t(minutes ? 'mocks.minutes' : 'mocks.seconds', { minutes, seconds: whole % 60 });
}
