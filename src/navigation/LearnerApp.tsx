import { MockWatcher } from '../screens/mocks/MockWatcher';
import { DeviceStatus } from './DeviceStatus';
import { LearnerNavigator } from './LearnerNavigator';
import { Prompts } from './Prompts';
import { useLearnerSession } from './useLearnerSession';

/** One element for good, so that the session's start does not redraw the navigators. */
const APP = (
  <DeviceStatus>
    <LearnerNavigator />
    <MockWatcher />
    <Prompts />
  </DeviceStatus>
);

export default function LearnerApp({ userId }: { userId: string }) {
  return useLearnerSession(userId) && APP;
}
