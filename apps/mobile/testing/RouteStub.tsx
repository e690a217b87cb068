import { Text } from 'react-native';

/** Replaces a screen in a navigation test. It shows the route's name and the values of its params. */
export function RouteStub({ route }: { route: { name: string; params?: Record<string, string> } }) {
  return <Text>{[route.name, ...Object.values(route.params ?? {})].join(' ')}</Text>;
}
