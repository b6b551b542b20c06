/** A rectangle in fractions of the upright photo, with the origin at the top left. */
export interface PhotoRegion {
  x: number;
  y: number;
  width: number;
  height: number;
}

export interface ImageLabel {
  /** The labeler's own identifier, such as `bell_pepper` or `Bell pepper`. */
  text: string;
  confidence: number;
}

export type Labeler = 'apple_vision' | 'object_labeler';

/** Runs the platform's recognizers. Every decision about their output is made in this directory. */
export interface Detector {
  labeler: Labeler;
  /** Returns up to 10 labels of confidence 0.05 or more for each of `regions`, best first. */
  labelRegions(
    photoUri: string,
    regions: PhotoRegion[],
  ): Promise<ImageLabel[][]>;
  /** Returns the photo's text. `\n` separates lines and `\n\n` separates blocks. */
  recognizeText(photoUri: string): Promise<string>;
}
