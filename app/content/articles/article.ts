/**
 * Article `week` covers the clinician's `week - 1` completed weeks. In the text, "week 9" is the
 * app's count and "8 weeks" is the clinician's.
 */
export interface Article {
  week: number;
  title: string;
  summary: string;
  /** A population average. Null before there is an embryo to measure. */
  size: string | null;
  body: string;
  baby: string;
  bracelet: string;
  questions: string[];
}
