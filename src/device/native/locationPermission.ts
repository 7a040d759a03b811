import Geolocation from '@react-native-community/geolocation';
import { PermissionsAndroid, Platform } from 'react-native';

import type { LocationScope, PermissionStatus } from '../types';
import { createPermissionRequest } from './permissionRequest';

export function configureGeolocation(scope: LocationScope): void {
  Geolocation.setRNConfiguration({
    skipPermissionRequests: true,
    authorizationLevel: scope === 'background' ? 'always' : 'whenInUse',
    enableBackgroundLocationUpdates: scope === 'background',
    locationProvider: 'android',
  });
}

/** A foreground service needs no background permission. An approximate location is too coarse. */
function createAndroidPermissionRequest(): () => Promise<PermissionStatus> {
  const { ACCESS_FINE_LOCATION, ACCESS_COARSE_LOCATION } = PermissionsAndroid.PERMISSIONS;
  return createPermissionRequest(
    () => PermissionsAndroid.check(ACCESS_FINE_LOCATION),
    () => PermissionsAndroid.requestMultiple([ACCESS_FINE_LOCATION, ACCESS_COARSE_LOCATION]),
  );
}

/**
 * On iOS the library calls back once with the first known status, and afterwards only when the
 * status changes. So one request is always kept open, and the latest answer is remembered.
 */
function createIosPermissionRequest(): (scope: LocationScope) => Promise<PermissionStatus> {
  let latestStatus: Promise<PermissionStatus> | undefined;

  function watchStatus(onFirstStatus?: (status: PermissionStatus) => void): void {
    function handleStatus(status: PermissionStatus): void {
      onFirstStatus?.(status);
      latestStatus = Promise.resolve(status);
      watchStatus();
    }
    Geolocation.requestAuthorization(
      () => handleStatus('granted'),
      () => handleStatus('denied'),
    );
  }

  return (scope) => {
    configureGeolocation(scope);
    // This offers the upgrade to "Always", which iOS shows at most once.
    if (latestStatus && scope === 'background')
      Geolocation.requestAuthorization(undefined, () => {});
    latestStatus ??= new Promise((resolve) => watchStatus(resolve));
    return latestStatus;
  };
}

export function createLocationPermissionRequest(): (
  scope: LocationScope,
) => Promise<PermissionStatus> {
  return Platform.OS === 'android'
    ? createAndroidPermissionRequest()
    : createIosPermissionRequest();
}
