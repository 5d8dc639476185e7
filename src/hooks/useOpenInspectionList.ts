import type { BottomTabNavigationProp } from '@react-navigation/bottom-tabs';
import { useNavigation } from '@react-navigation/native';

import type { StatusFilter } from '../domain/inspectionFilters';
import type { TabParams } from '../navigation/routes';

/** For tab screens. Opens the Inspections tab with one status and no other filter. */
export function useOpenInspectionList(): (status: StatusFilter) => void {
  const navigation = useNavigation<BottomTabNavigationProp<TabParams>>();
  return (status) => navigation.navigate('Inspections', { status });
}
