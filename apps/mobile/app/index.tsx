import type { ReactElement } from 'react';
import { Text } from 'react-native';

export default function IndexRoute(): ReactElement {
  return <Text>Graftline</Text>;
}
