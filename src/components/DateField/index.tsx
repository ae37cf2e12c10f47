import moment from 'moment';
import { useTranslation } from 'react-i18next';
import type { LocalDate } from '../../../core/time/dates';
import type { FieldText } from '../Field';
import { PickerField } from '../Field/PickerField';

export interface DateFieldProps extends FieldText {
  value: LocalDate | null;
  onChange: (date: LocalDate | null) => void;
  /** The first date on offer. An earlier one can still be typed in a browser, so check it too. */
  min?: LocalDate;
  /** In a browser, where typing one date can report others on the way. */
  onFocus?: () => void;
}

export function DateField({ value, onChange, min, ...text }: DateFieldProps) {
  const { t } = useTranslation();
  const day = moment(value ?? min);
  return (
    <PickerField
      {...text}
      picker={{
        mode: 'date',
        value: (min ? moment.max(day, moment(min)) : day).toDate(),
        minimumDate: min ? moment(min).toDate() : undefined,
      }}
      shown={value ? day.format('LL') : undefined}
      placeholder={t('common.field.chooseDate')}
      onPick={picked => onChange(moment(picked).format(moment.HTML5_FMT.DATE))}
      onClear={value ? () => onChange(null) : undefined}
    />
  );
}
