export const PERMISSION_TEXTS = {
  en: {
    NSLocationWhenInUseUsageDescription:
      'Embellie uses your position to show the places around you and to guide you there.',
    NSCameraUsageDescription: 'Embellie uses the camera for the photos that you add to a place.',
    NSPhotoLibraryUsageDescription: 'Embellie lets you choose the photos that you add to a place.',
  },
  fr: {
    NSLocationWhenInUseUsageDescription:
      'Embellie utilise votre position pour afficher les lieux autour de vous et vous y guider.',
    NSCameraUsageDescription:
      'Embellie utilise l’appareil photo pour les photos que vous ajoutez à un lieu.',
    NSPhotoLibraryUsageDescription:
      'Embellie vous permet de choisir les photos que vous ajoutez à un lieu.',
  },
};
