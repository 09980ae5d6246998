import type { Coordinates } from '@home-energy/core/api/homes';
import {
  Accuracy,
  getCurrentPositionAsync,
  requestForegroundPermissionsAsync,
} from 'expo-location';

export async function getCoordinates(): Promise<Coordinates> {
  const { granted } = await requestForegroundPermissionsAsync();
  if (!granted) throw new Error('The foreground location permission was refused');
  const { coords } = await getCurrentPositionAsync({ accuracy: Accuracy.Low });
  return coords;
}
