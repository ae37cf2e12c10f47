import { unreachable } from '../../core/refusal';
import { MemoryLearner } from '../../dev/memoryBackend/MemoryLearner';
import { loadPhone } from './loadPhone';

const time = '2027-03-01T12:00:00Z';
const phone = loadPhone('ios');
const { ui } = phone;

const spinner = () => ui.screen.UNSAFE_getByType(jest.requireActual('react-native').RefreshControl);
const expectSpinnerToStop = () => ui.waitFor(() => expect(spinner().props.refreshing).toBe(false));

function pull() {
  ui.act(() => spinner().props.onRefresh());
  expect(spinner().props.refreshing).toBe(true);
}

afterEach(() => ui.cleanupAsync());

test('pulling Home down brings a change from another device', async () => {
  const { device, changeOnWeb } = await phone.install({ time });
  device.now += 1000;
  await changeOnWeb({ examDate: '2027-03-13' });
  expect(ui.screen.getByText('Set your exam date')).toBeTruthy();

  pull();
  await ui.screen.findByText('12 days');
  await expectSpinnerToStop();
});

test('a pull that reaches nothing says so, and stops', async () => {
  await phone.install({ time });
  jest.spyOn(MemoryLearner.prototype, 'sync').mockRejectedValueOnce(unreachable());

  pull();
  await ui.screen.findByText(unreachable().message);
  await expectSpinnerToStop();
});
