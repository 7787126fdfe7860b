export type PhotoErrorReason =
  'photo_invalid' | 'photo_too_large' | 'photo_too_many_pixels' | 'photo_missing';
