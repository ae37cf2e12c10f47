import 'react-native-get-random-values';
import { phoneEnvironment } from '../src/platform/phoneEnvironment';
import { registerApp } from '../src/platform/registerApp';
import { localBilling } from './billing/localBilling';

const environment = phoneEnvironment();
registerApp({ ...environment, billing: localBilling(environment.storage) });
