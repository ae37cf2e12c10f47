import { View } from 'react-native';
import Svg, { Circle, G, Path, Rect } from 'react-native-svg';
import { brand } from '../../theme';

const { gold, orange, ink, paper, creamDeep } = brand;

const SCENES = {
  book: () => (
    <>
      <Path d="M38 46v50h34q8 7 16 0h34V46z" fill={orange} />
      <Path d="M80 44q-14-11-35-7v50q21-4 35 7z" fill={paper} />
      <Path d="M80 44q14-11 35-7v50q-21-4-35 7z" fill={gold} />
      <Path d="M54 51q9 0 17 4M54 62q9 0 17 4M54 73q6 0 10 2M89 55q8-4 17-4M89 66q8-4 17-4" />
    </>
  ),
  cards: () => (
    <>
      <Rect
        x={45}
        y={34}
        width={48}
        height={62}
        rx={7}
        fill={orange}
        transform="rotate(-14 69 65)"
      />
      <Rect x={64} y={33} width={50} height={66} rx={7} fill={paper} transform="rotate(7 89 66)" />
      <Circle cx={90} cy={59} r={14} fill={gold} />
      <Path d="M84 59l4 5 9-9M76 83l22 3" />
    </>
  ),
  chart: () => (
    <>
      <Rect x={40} y={32} width={80} height={66} rx={8} fill={paper} />
      <Path d="M53 87V77h12v10zM74 87V70h12v17z" fill={gold} />
      <Path d="M95 87V60h12v27z" fill={orange} />
      <Path d="M53 65l17-11 10 4 21-15M93 42l8 1-1 8" />
    </>
  ),
  search: () => (
    <>
      <Rect x={46} y={29} width={54} height={68} rx={7} fill={paper} />
      <Path d="M57 44h30M57 55h16M57 66h10" />
      <Path d="M105 85l13 13" strokeWidth={8} />
      <Circle cx={93} cy={73} r={17} fill={gold} />
      <Path d="M84 72a10 10 0 0 1 8-8" stroke={paper} />
    </>
  ),
  chat: () => (
    <>
      <Path d="M80 58h32q9 0 9 9v16q0 9-9 9v10l-12-10H80q-9 0-9-9V67q0-9 9-9z" fill={gold} />
      <Path d="M49 31h42q9 0 9 9v22q0 9-9 9H63L50 82V71q-10 0-10-9V40q0-9 9-9z" fill={paper} />
      <Path d="M54 45h32M54 57h20" />
    </>
  ),
  trophy: () => (
    <>
      <Path d="M59 40H46q-1 22 18 24M101 40h13q1 22-18 24" />
      <Path d="M75 74h10v15H75z" fill={paper} />
      <Path d="M58 32h44v22a22 22 0 0 1-44 0z" fill={gold} />
      <Rect x={62} y={88} width={36} height={12} rx={3} fill={orange} />
      <Path d="M72 52l6 6 11-12" />
    </>
  ),
  mishap: () => (
    <>
      <Path d="M74 30h12l19 60H55z" fill={orange} />
      <Path d="M67 53h26l5 17H62z" fill={paper} />
      <Rect x={44} y={89} width={72} height={10} rx={4} fill={gold} />
    </>
  ),
};

export type DrawingName = keyof typeof SCENES;

export function Drawing({ name, width = 176 }: { name: DrawingName; width?: number }) {
  const Scene = SCENES[name];
  return (
    <View aria-hidden>
      <Svg width={width} height={width * 0.8} viewBox="0 0 160 128">
        <Circle cx={80} cy={65} r={60} fill={creamDeep} />
        <Path d="M143 12q1 10 11 11-10 1-11 11-1-10-11-11 10-1 11-11z" fill={orange} />
        <Path d="M13 90q1 7 8 8-7 1-8 8-1-7-8-8 7-1 8-8z" fill={gold} />
        <Circle cx={19} cy={26} r={4} fill={orange} />
        <G fill="none" stroke={ink} strokeWidth={3} strokeLinecap="round" strokeLinejoin="round">
          <Scene />
        </G>
      </Svg>
    </View>
  );
}
