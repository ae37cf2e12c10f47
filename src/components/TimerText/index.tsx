import { View } from 'react-native';
import { typeScale, useTextScale } from '../../theme';
import { Text, type TextProps } from '../Text';

interface TimerTextProps extends Pick<TextProps, 'variant' | 'color'> {
  seconds: number;
  /** Read before the time, such as "Time left". */
  label: string;
}

const CELL_EMS = { digit: 0.7, colon: 0.32 };
const twoDigits = (part: number) => String(part).padStart(2, '0');

function clockFace(seconds: number) {
  const whole = Math.max(0, Math.ceil(seconds));
  const hours = Math.floor(whole / 3600);
  const minutes = Math.floor(whole / 60) % 60;
  return `${hours ? `${hours}:${twoDigits(minutes)}` : minutes}:${twoDigits(whole % 60)}`;
}

/** Metropolis has no tabular digits, so each gets a cell and the time does not jiggle. */
export function TimerText({ seconds, label, variant = 'section', color }: TimerTextProps) {
  const em = typeScale[variant].fontSize * useTextScale();
  const face = clockFace(seconds);
  return (
    <View accessible role="timer" aria-label={`${label} ${face}`} style={{ flexDirection: 'row' }}>
      {[...face].map((character, place) => (
        <Text
          key={place}
          variant={variant}
          color={color}
          center
          style={{ minWidth: Math.ceil(em * CELL_EMS[character === ':' ? 'colon' : 'digit']) }}
        >
          {character}
        </Text>
      ))}
    </View>
  );
}
