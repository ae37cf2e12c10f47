import { mount } from '../../web/mount';
import { webEnvironment } from '../../web/webEnvironment';
import { localAppleSignIn } from '../apple/localAppleSignIn';
import { localBilling } from '../billing/localBilling';

// The dev page sets these.
const storeOutcome = () => localStorage.getItem('dev-store');
const offersApple = localStorage.getItem('dev-apple') === 'on';

const environment = webEnvironment();
mount({
  ...environment,
  billing: localBilling(environment.storage, storeOutcome),
  ...(offersApple && { appleSignIn: localAppleSignIn }),
});
