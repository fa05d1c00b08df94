import './global.css';

import { registerRootComponent } from 'expo';
import { Text } from 'react-native';

import type { Services } from '@/lib/services';

export function startApp(_services: Services): void {
  registerRootComponent(() => <Text className="text-brand">Sparedex</Text>);
}
