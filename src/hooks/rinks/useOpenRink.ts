import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';

export function useOpenRink(): (rinkId: string) => void {
  const navigation = useNavigation();
  return useCallback((rinkId) => navigation.navigate('RinkDetail', { rinkId }), [navigation]);
}
