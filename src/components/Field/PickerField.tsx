import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import Calendar from 'lucide-react-native/icons/calendar';
import Clock from 'lucide-react-native/icons/clock';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { Field, useInputStyle, type FieldText } from '.';
import { useTheme } from '../../theme';
import { Button } from '../Button';
import { Icon } from '../Icon';
import { Sheet } from '../Sheet';
import { Row, Stack } from '../Stack';
import { Text } from '../Text';
import { Touchable } from '../Touchable';

interface PickerFieldProps extends FieldText {
  picker: { mode: 'date' | 'time'; value: Date; minimumDate?: Date; minuteInterval?: 30 };
  shown: string | undefined;
  placeholder: string;
  onPick: (picked: Date) => void;
  onClear?: () => void;
}

/** Opens the phone's own picker: a dialog on Android, and in a sheet on iOS. */
export function PickerField({ picker, shown, placeholder, onPick, ...field }: PickerFieldProps) {
  const { t } = useTranslation();
  const { scheme, colors } = useTheme();
  const inputStyle = useInputStyle(field.error);
  const [draft, setDraft] = useState<Date>();
  const isDate = picker.mode === 'date';

  const open = () =>
    Platform.OS === 'android'
      ? DateTimePickerAndroid.open({ ...picker, onValueChange: (_event, picked) => onPick(picked) })
      : setDraft(picker.value);
  const close = () => setDraft(undefined);
  const keep = (picked: Date) => {
    onPick(picked);
    close();
  };

  return (
    <>
      <Field {...field}>
        {aria => (
          <Touchable
            {...aria}
            aria-valuetext={shown ?? placeholder}
            onPress={open}
            style={inputStyle}
          >
            <Row>
              <Text color={shown ? 'text' : 'secondary'} grow>
                {shown ?? placeholder}
              </Text>
              <Icon icon={isDate ? Calendar : Clock} />
            </Row>
          </Touchable>
        )}
      </Field>
      {draft && (
        <Sheet
          visible
          title={field.label}
          onClose={close}
          actions={<Button label={t('common.done')} onPress={() => keep(draft)} />}
        >
          <Stack align="center">
            <DateTimePicker
              {...picker}
              value={draft}
              display={isDate ? 'inline' : 'spinner'}
              themeVariant={scheme}
              accentColor={colors.accent}
              onValueChange={(_event, picked) => setDraft(picked)}
            />
          </Stack>
        </Sheet>
      )}
    </>
  );
}
