import Constants from 'expo-constants';
import { Platform } from 'react-native';
import MapView, { Marker, Polygon, Polyline, UrlTile } from 'react-native-maps';

export function createMapService() {
  // Mounting a MapView on Android without a Google Maps key crashes the app.
  const isAvailable = Platform.OS !== 'android' || Constants.expoConfig.extra.hasAndroidMapsKey;
  return { isAvailable, MapView, Marker, Polygon, Polyline, UrlTile };
}
