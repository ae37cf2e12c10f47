import { range } from 'es-toolkit';
import { useTranslation } from 'react-i18next';
import type { HourFieldProps } from '.';
import { Field, useInputStyle } from '../Field';
import { formatHour } from './hours';

export function HourField({ value, onChange, ...text }: HourFieldProps) {
  const { t } = useTranslation();
  const style = useInputStyle(text.error);
  return (
    <Field {...text}>
      {aria => (
        <select
          {...aria}
          value={value ?? ''}
          onChange={event => onChange(Number(event.target.value))}
          style={style}
        >
          {value === null && <option value="">{t('common.field.chooseHour')}</option>}
          {range(24).map(hour => (
            <option key={hour} value={hour}>
              {formatHour(hour)}
            </option>
          ))}
        </select>
      )}
    </Field>
  );
}
