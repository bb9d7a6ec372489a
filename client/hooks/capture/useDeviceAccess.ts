import type { PermissionResponse } from 'expo';
import { getRecordingPermissionsAsync, requestRecordingPermissionsAsync } from 'expo-audio';
import { CameraView, useCameraPermissions } from 'expo-camera';
import { useEffect, useEffectEvent, useState } from 'react';
import { useOnResume } from '@/hooks/useOnResume';

type DeviceAccess = 'pending' | 'granted' | 'denied' | 'unavailable';

interface PermissionApi {
  getPermission: () => Promise<PermissionResponse>;
  requestPermission: () => Promise<PermissionResponse>;
  hasDevice?: () => Promise<boolean>;
}

async function requestAccess(api: PermissionApi): Promise<DeviceAccess> {
  if (api.hasDevice && !(await api.hasDevice())) return 'unavailable';
  const isGranted = (await api.getPermission()).granted || (await api.requestPermission()).granted;
  return isGranted ? 'granted' : 'denied';
}

/** Asks for a permission on mount, and checks a denied one again on return from Settings. */
function useDeviceAccess(api: PermissionApi): DeviceAccess {
  const [access, setAccess] = useState<DeviceAccess>('pending');
  const requestInitialAccess = useEffectEvent(() => requestAccess(api));

  useEffect(() => {
    requestInitialAccess().then(setAccess, () => setAccess('unavailable'));
  }, []);
  useOnResume(async () => {
    if (access === 'denied' && (await api.getPermission()).granted) setAccess('granted');
  });

  return access;
}

export function useCameraAccess(): DeviceAccess {
  const [, requestPermission, getPermission] = useCameraPermissions({ get: false });
  // Where the check is not implemented, a missing camera is reported by `onMountError`.
  const hasDevice = (): Promise<boolean> => CameraView.isAvailableAsync().catch(() => true);
  return useDeviceAccess({ getPermission, requestPermission, hasDevice });
}

export function useMicrophoneAccess(): DeviceAccess {
  return useDeviceAccess({
    getPermission: getRecordingPermissionsAsync,
    requestPermission: requestRecordingPermissionsAsync,
  });
}
