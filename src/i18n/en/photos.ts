export const photos = {
  add: 'Add photo',
  camera: 'Take a photo',
  library: 'Choose from library',
  cameraUnavailable: 'The camera isn’t available. Choose a photo from your library instead.',
  failed: 'Couldn’t add that photo. Check that your phone has free space, or choose another.',
  position: 'Photo {{position}} of {{total}}',
  previous: 'Previous photo',
  next: 'Next photo',
  zoomIn: 'Zoom in',
  zoomOut: 'Zoom out',
  remove: 'Remove photo',
  unavailable: 'Couldn’t download this photo',
};
