import { useTranslation } from 'react-i18next';
import type { FieldText } from '../Field';
import { PickerField } from '../Field/PickerField';
import { formatHour, timeAtHour } from './hours';

export interface HourFieldProps extends FieldText {
  /** 0 to 23. */
  value: number | null;
  onChange: (hour: number) => void;
}

const OPENING_HOUR = 8;

export function HourField({ value, onChange, ...text }: HourFieldProps) {
  const { t } = useTranslation();
  return (
    <PickerField
      hint={t('common.field.onTheHour')}
      {...text}
      // Half an hour is the coarsest step that the phones' pickers have.
      picker={{ mode: 'time', value: timeAtHour(value ?? OPENING_HOUR), minuteInterval: 30 }}
      shown={value === null ? undefined : formatHour(value)}
      placeholder={t('common.field.chooseHour')}
      onPick={picked => onChange(picked.getHours())}
    />
  );
}
