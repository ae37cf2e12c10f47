import { MockGate } from './MockGate';
import { Sitting } from './runner/Sitting';

export default function MockRunnerScreen() {
  return <MockGate open={mock => <Sitting key={mock.id} mock={mock} />} />;
}
