export const CAMERA_ANIMATION_MS = 300;
