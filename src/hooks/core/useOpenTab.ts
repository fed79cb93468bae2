import { useNavigation } from '@react-navigation/native';

/** Returns a function that closes every screen above the tabs and selects one of them. */
export function useOpenTab(): (tabName: 'Map' | 'Events' | 'FreeAgency') => void {
  const navigation = useNavigation();
  return (tabName) => navigation.navigate('Tabs', { screen: tabName }, { pop: true });
}
