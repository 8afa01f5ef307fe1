export const PREVIEW_PIXELS = 1280;

export interface Recolouring {
  /** Changes RGBA pixels in place. */
  correct: (pixels: Uint8ClampedArray) => void;
  /** From 0 to 1. */
  onProgress: (share: number) => void;
  signal: AbortSignal;
}

/** A decoded photo or video. */
export interface Footage {
  /** Upright, reduced frames from across it. The first is the preview. */
  stills: ImageData[];
  recolour(options: Recolouring): Promise<Blob>;
}
