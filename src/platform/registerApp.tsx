import { AppRegistry } from 'react-native';
import { App } from '../../App';
import { name } from '../../app.json';
import type { Environment } from '../services/environment';

export function registerApp(environment: Environment): void {
  const Root = () => <App environment={environment} />;
  AppRegistry.registerComponent(name, () => Root);
}
