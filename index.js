import 'react-native-get-random-values';
import { phoneEnvironment } from './src/platform/phoneEnvironment';
import { registerApp } from './src/platform/registerApp';

registerApp(phoneEnvironment());
