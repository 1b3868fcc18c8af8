/** A headline value, worded once for the screen and the PDF. */
export interface Figure {
  label: string;
  value: string;
  caption: string;
}

export const MISSING_VALUE = '–';
