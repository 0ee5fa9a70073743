/** The part of a photo to keep. Each edge is a fraction of the photo's width or height. */
export type CropFrame = { left: number; top: number; right: number; bottom: number };
export type FrameCorner = { side: "left" | "right"; end: "top" | "bottom" };
/** A drag, in the same fractions. */
export type FrameShift = { x: number; y: number };

export const WHOLE_PHOTO: CropFrame = { left: 0, top: 0, right: 1, bottom: 1 };

const SMALLEST_SIDE = 0.2;

const clamp = (value: number, min: number, max: number) => Math.min(Math.max(value, min), max);

export function movedFrame(frame: CropFrame, shift: FrameShift): CropFrame {
  const x = clamp(shift.x, -frame.left, 1 - frame.right);
  const y = clamp(shift.y, -frame.top, 1 - frame.bottom);
  return {
    left: frame.left + x,
    right: frame.right + x,
    top: frame.top + y,
    bottom: frame.bottom + y,
  };
}

export function resizedFrame(
  frame: CropFrame,
  { side, end }: FrameCorner,
  shift: FrameShift,
): CropFrame {
  const dragged: CropFrame = {
    left: clamp(frame.left + shift.x, 0, frame.right - SMALLEST_SIDE),
    right: clamp(frame.right + shift.x, frame.left + SMALLEST_SIDE, 1),
    top: clamp(frame.top + shift.y, 0, frame.bottom - SMALLEST_SIDE),
    bottom: clamp(frame.bottom + shift.y, frame.top + SMALLEST_SIDE, 1),
  };
  return { ...frame, [side]: dragged[side], [end]: dragged[end] };
}

/** The frame in whole pixels, never empty and never past the photo's edge. */
export function framePixels(frame: CropFrame, photo: { width: number; height: number }) {
  const originX = clamp(Math.round(frame.left * photo.width), 0, photo.width - 1);
  const originY = clamp(Math.round(frame.top * photo.height), 0, photo.height - 1);
  return {
    originX,
    originY,
    width: clamp(Math.round(frame.right * photo.width) - originX, 1, photo.width - originX),
    height: clamp(Math.round(frame.bottom * photo.height) - originY, 1, photo.height - originY),
  };
}
