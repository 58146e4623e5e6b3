export default {
  image: {
    titles: {
      cover: 'Book cover',
      avatar: 'Profile photo',
      annotation: 'Photo',
      poll: 'Picture for this option',
    },
    takePhoto: 'Take a photo',
    chooseFromGallery: 'Choose from your photos',
    notNow: 'Not now',
    tooLarge:
      'That photo is too large. Choose one of up to {{megabytes}} MB and {{megapixels}} megapixels.',
    failed: 'That photo couldn’t be added. Please try again.',
    label: 'Photo',
    zoomIn: 'Zoom in',
    zoomOut: 'Zoom out',
    unavailable: 'This photo will appear once it has reached this phone.',
  },
  audio: {
    recording: 'Recording',
    stop: 'Stop recording',
    limit: 'Up to {{minutes}} minutes',
    limitReached: 'The recording stopped at the limit of {{minutes}} minutes.',
    recordFailed: 'That couldn’t be recorded. Please try again.',
    play: 'Play recording',
    pause: 'Pause recording',
    rewind: 'Back {{seconds}} seconds',
    position: 'Playback position',
    playFailed: 'That recording couldn’t be played.',
    unavailable: 'This recording will play once it has reached this phone.',
  },
  rejected: 'This couldn’t be backed up, so it is only on this phone.',
} as const;
