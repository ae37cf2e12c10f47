import { memo } from 'react';
import Svg, { Circle, Ellipse, G, Path, Rect } from 'react-native-svg';
import { brand } from '../../theme';

const { gold, orange, ink, paper, cream, creamDeep } = brand;

const WIDTH = 400;
const HEIGHT = 260;
export const SCENE_RATIO = WIDTH / HEIGHT;

/** A learner reading at sunrise. Its lower edge is the top of a desk, which the page draws. */
export const StudyScene = memo(function StudyScene({ width }: { width: number }) {
  return (
    <Svg width={width} height={width / SCENE_RATIO} viewBox={`0 0 ${WIDTH} ${HEIGHT}`}>
      <Circle cx={200} cy={150} r={134} fill={gold} />
      <Path d="M306 6q1 10 11 11-10 1-11 11-1-10-11-11 10-1 11-11z" fill={orange} />
      <Path d="M20 152q1 8 9 9-8 1-9 9-1-8-9-9 8-1 9-9z" fill={orange} />
      <Path d="M292 146q1 8 9 9-8 1-9 9-1-8-9-9 8-1 9-9z" fill={paper} />
      <Circle cx={104} cy={16} r={3.5} fill={orange} />
      <Circle cx={384} cy={150} r={3.5} fill={orange} />
      <G fill="none" stroke={ink} strokeWidth={2.5} strokeLinecap="round" strokeLinejoin="round">
        <AnsweredQuestion />
        <RisingChart />
        <BooksAndMug />
        <Plant />
        <Reader />
      </G>
    </Svg>
  );
});

const AnsweredQuestion = () => (
  <G transform="translate(16 48) rotate(-8)">
    <Rect width={104} height={92} rx={10} fill={paper} />
    <Path d="M14 16h62M34 36h40M34 76h32" />
    <Circle cx={20} cy={36} r={5} />
    <Circle cx={20} cy={76} r={5} />
    <Rect x={8} y={46} width={88} height={20} rx={6} fill={gold} />
    <Path d="M15 56l4 4 7-8M34 56h48" />
  </G>
);

const RisingChart = () => (
  <G transform="translate(288 38) rotate(8)">
    <Rect width={100} height={84} rx={10} fill={paper} />
    <Path d="M14 26h72M14 48h72" stroke={creamDeep} />
    <Path d="M14 13v58h73M27 60l18-5 17-12 16-20" />
    <Circle cx={27} cy={60} r={3.5} fill={gold} />
    <Circle cx={45} cy={55} r={4.5} fill={gold} />
    <Circle cx={62} cy={43} r={5.5} fill={gold} />
    <Circle cx={78} cy={23} r={8} fill={orange} />
  </G>
);

const BooksAndMug = () => (
  <>
    <Path d="M50 182q-4-5 0-10t0-10M62 182q-4-5 0-10" stroke={orange} />
    <Circle cx={73} cy={206} r={10} fill={paper} />
    <Circle cx={73} cy={206} r={3} fill={ink} />
    <Path d="M40 191h32v24q0 9-9 9H49q-9 0-9-9z" fill={paper} />
    <Path d="M40 202h32v9H40z" fill={gold} />
    <Rect x={24} y={224} width={64} height={17} rx={3} fill={cream} />
    <Rect x={16} y={241} width={78} height={19} rx={3} fill={orange} />
    <Path d="M76 224v17M34 232.5h26M28 241v19M35 241v19M50 250.5h30" />
  </>
);

const Plant = () => (
  <>
    <Path d="M346 224q-22-30 0-62 22 32 0 62z" fill={orange} />
    <Path d="M346 226q-32-4-33-40 31 6 33 40z" fill={cream} />
    <Path d="M346 226q34-2 38-40-34 4-38 40z" fill={gold} />
    <Path d="M346 226l-20-25M346 226l23-25M346 186v22" />
    <Path d="M327 232h38l-5 28h-28z" fill={paper} />
    <Rect x={323} y={224} width={46} height={10} rx={3} fill={paper} />
  </>
);

const MIRRORED = `translate(${WIDTH} 0) scale(-1 1)`;

const Reader = () => (
  <>
    <Circle cx={200} cy={42} r={16} fill={ink} />
    <Rect x={186} y={49} width={28} height={14} rx={7} fill={orange} />
    <Ellipse cx={200} cy={93} rx={36} ry={35} fill={ink} />
    <Path d="M184 146q-34 4-46 32l-26 60 36 22h104l36-22-26-60q-12-28-46-32z" fill={orange} />
    <Path d="M181 146q2 19 19 19t19-19l-8-3h-22z" fill={paper} />
    <Path d="M189 126v19q1 11 11 11t11-11v-19z" fill={creamDeep} />
    <Face />
    <Path d="M200 204q-16-22-46-22v14l46 16 46-16v-14q-30 0-46 22z" fill={paper} />
    <Path d="M147 192q31 0 53 13 22-13 53-13v56q-31 0-53 12-22-12-53-12z" fill={ink} />
    <Path d="M200 210v44M168 211q11 2 21 6M168 221q7 1 14 4" stroke={paper} strokeWidth={2} />
    <G fill={gold} stroke="none">
      <Circle cx={210} cy={241} r={2.2} />
      <Circle cx={217} cy={236} r={3} />
      <Circle cx={224} cy={227} r={4} />
      <Circle cx={229} cy={214} r={5.5} />
    </G>
    <Forearm />
    <G transform={MIRRORED}>
      <Forearm />
    </G>
  </>
);

const Face = () => (
  <>
    <Circle cx={169} cy={106} r={6} fill={creamDeep} />
    <Circle cx={231} cy={106} r={6} fill={creamDeep} />
    <Path d="M170 93q24-2 37-19 7 15 23 19v11c0 19-13 33-30 33s-30-14-30-33z" fill={creamDeep} />
    <G strokeWidth={2}>
      <Circle cx={186} cy={105} r={10} fill={paper} />
      <Circle cx={214} cy={105} r={10} fill={paper} />
      <Path d="M196 104q4-3 8 0M176 103l-6-2M224 103l6-2" />
    </G>
    <Path d="M182 105q4 5 8 0M210 105q4 5 8 0M193 122q7 7 14 0" />
  </>
);

const Forearm = () => (
  <>
    <Path d="M137 219l-21 13q-9 7-6 17 5 13 21 10l19-17z" fill={orange} />
    <Path d="M137 226q2-12 15-13h7q5 1 3 6 5 3 1 7 4 4-1 7 2 6-6 7-20 3-19-14z" fill={creamDeep} />
    <Path d="M154 219.5h8M155 226h8M155 233h7" strokeWidth={2} />
  </>
);
