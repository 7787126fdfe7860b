export const photos = {
  camera: 'Camera',
  library: 'Library',
  remove: 'Remove photo',
  moveEarlier: 'Move photo earlier',
  cover: 'Cover',
  numbered: 'Photo {{number}}',
  count: '{{current}} of {{limit}}',
  cameraDenied:
    'The camera is turned off for Super Delivery. Allow it in Settings, choose from your library, or continue without a photo.',
  openSettings: 'Open Settings',
  pickerFailed: 'We could not open that photo. Try another, or continue without one.',
  uploadFailed: 'A photo was not uploaded. {{reason}}',
  stages: {
    waiting: 'Waiting',
    resizing: 'Preparing',
    uploading: 'Uploading',
  },
  errors: {
    photo_invalid: 'This file is not a photo we can read.',
    photo_too_large: 'A photo can be up to {{limit}} MB.',
    photo_too_many_pixels: 'A photo can be up to {{limit}} megapixels.',
    photo_missing: 'A photo has expired. Remove it and add it again.',
  },
};
