import { Text } from 'react-native';

export function Root() {
  return <Text className="bg-page text-ink">Reef Aquarium Manager</Text>;
}
