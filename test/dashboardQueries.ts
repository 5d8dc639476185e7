import { screen, within } from '@testing-library/react-native';

function getTileCount(name: string) {
  const tile = screen.getByRole('button', { name: new RegExp(`^${name}: \\d+$`) });
  return Number(within(tile).getByText(/^\d+$/).props.children);
}

/** The numbers that the Dashboard's three tiles show. */
export function getTileCounts() {
  return {
    overdue: getTileCount('Overdue'),
    expiringSoon: getTileCount('Expiring soon'),
    total: getTileCount('Total'),
  };
}
