import type { Locale } from '@shared/profile';

type UsageDescriptions = Record<
  `NS${'Camera' | 'Microphone' | 'PhotoLibrary' | 'FaceID'}UsageDescription`,
  string
>;

/** The texts of the iOS permission prompts. Android's prompts have no text from the app. */
export const USAGE_DESCRIPTIONS: Record<Locale, UsageDescriptions> = {
  en: {
    NSCameraUsageDescription:
      'Sutura uses the camera to scan a report into a logbook entry. The photo never leaves this device.',
    NSMicrophoneUsageDescription:
      'Sutura uses the microphone when you dictate a logbook entry. The recording is deleted after transcription.',
    NSPhotoLibraryUsageDescription:
      'Sutura reads the photo of a report that you choose. The photo never leaves this device.',
    NSFaceIDUsageDescription: 'Sutura uses Face ID to unlock your logbook.',
  },
  sk: {
    NSCameraUsageDescription:
      'Sutura používa fotoaparát na naskenovanie správy do záznamu o výkone. Fotografia neopustí toto zariadenie.',
    NSMicrophoneUsageDescription:
      'Sutura používa mikrofón, keď diktujete záznam o výkone. Nahrávka sa po prepise vymaže.',
    NSPhotoLibraryUsageDescription:
      'Sutura načíta fotografiu správy, ktorú vyberiete. Fotografia neopustí toto zariadenie.',
    NSFaceIDUsageDescription: 'Sutura používa Face ID na odomknutie vašich záznamov.',
  },
  cs: {
    NSCameraUsageDescription:
      'Sutura používá fotoaparát k naskenování zprávy do záznamu o výkonu. Fotografie neopustí toto zařízení.',
    NSMicrophoneUsageDescription:
      'Sutura používá mikrofon, když diktujete záznam o výkonu. Nahrávka se po přepisu smaže.',
    NSPhotoLibraryUsageDescription:
      'Sutura načte fotografii zprávy, kterou vyberete. Fotografie neopustí toto zařízení.',
    NSFaceIDUsageDescription: 'Sutura používá Face ID k odemknutí vašich záznamů.',
  },
};

/** Requested by Expo's template or a library, and not used. The system pickers need none. */
export const BLOCKED_ANDROID_PERMISSIONS = [
  'android.permission.ACCESS_WIFI_STATE',
  'android.permission.READ_EXTERNAL_STORAGE',
  'android.permission.READ_MEDIA_IMAGES',
  'android.permission.SYSTEM_ALERT_WINDOW',
  'android.permission.WRITE_EXTERNAL_STORAGE',
];
