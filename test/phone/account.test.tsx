import { localBilling } from '../../dev/billing/localBilling';
import { DAY } from '../../core/time/dates';
import { memoryStorage } from '../support/memoryStorage';
import { loadPhone } from './loadPhone';

const time = '2027-03-01T12:00:00Z';
const phone = loadPhone('ios');
const { ui } = phone;

afterEach(() => ui.cleanupAsync());

test('a build with no store says that purchases are not available', async () => {
  await phone.install({ time });
  await phone.openSettings();
  await phone.press('Upgrade to Pro');
  await ui.screen.findByText('Celerate Pro');
  const sheet = ui.within(ui.screen.getByLabelText('Celerate Pro'));
  expect(sheet.getByText('Purchases are not available in this version of Celerate.')).toBeTruthy();
  expect(sheet.queryByText(/Get Pro/)).toBeNull();
});

test('while the store is slow, the paywall shows that it is loading and sells nothing', async () => {
  const billing = localBilling(memoryStorage());
  const plans = await billing.getPlans();
  let answer;
  billing.getPlans = () => new Promise(resolve => (answer = resolve));
  await phone.install({ time, adapters: { billing } });
  await phone.openSettings();
  await phone.press('Upgrade to Pro');
  const sheet = ui.within(await ui.screen.findByLabelText('Celerate Pro'));
  expect(sheet.getByRole('progressbar', { name: 'Loading' })).toBeTruthy();
  expect(sheet.queryByText(/^Get Pro|couldn’t load the prices/)).toBeNull();
  expect(sheet.getByRole('button', { name: 'Restore purchases', disabled: false })).toBeTruthy();

  answer(plans);
  await sheet.findByText('Get Pro for $14.99 a month');
  expect(sheet.queryByRole('progressbar')).toBeNull();
});

test('a renewal reaches the backend when the app returns to the foreground', async () => {
  const billing = localBilling(memoryStorage());
  jest.spyOn(billing, 'getPlans').mockRejectedValueOnce(new Error('The store is down'));
  const { device } = await phone.install({ time, adapters: { billing } });
  await phone.openSettings();
  await phone.press('Upgrade to Pro');
  await phone.press('Try again');
  await phone.press(/^Get Pro for/);
  await ui.screen.findByText(/Monthly, paid through (March 31|April 1)/);

  device.now += 45 * DAY;
  await billing.purchase('pro-monthly');
  await phone.foreground();
  expect(await ui.screen.findByText(/Monthly, paid through May/)).toBeTruthy();
});

test('Welcome shows Apple’s own button on iOS, and canceling its sheet is no error', async () => {
  const appleSignIn = { isAvailable: async () => true, signIn: jest.fn(async () => null) };
  await phone.install({ time, adapters: { appleSignIn } });
  await phone.signOut();
  const isNative = node => node.type === 'RNAppleAuthButtonViewManagerWhiteOutlineSignIn';
  await ui.fireEventAsync.press(await ui.waitFor(() => ui.screen.UNSAFE_root.find(isNative)));
  expect(appleSignIn.signIn).toHaveBeenCalledTimes(1);
  expect(ui.screen.queryByText(/didn’t finish/)).toBeNull();
});
