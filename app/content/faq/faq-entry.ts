export interface FaqEntry {
  question: string;
  answer: string;
  /** Search terms that the question and the answer do not contain. */
  keywords?: string;
}

export interface FaqTopic {
  title: string;
  entries: FaqEntry[];
}
