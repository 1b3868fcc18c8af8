import type { Article } from './article';
import { FIRST_TRIMESTER_ARTICLES } from './first-trimester';
import { SECOND_TRIMESTER_ARTICLES } from './second-trimester';
import { THIRD_TRIMESTER_ARTICLES } from './third-trimester';

export const ARTICLES_BY_TRIMESTER = {
  1: FIRST_TRIMESTER_ARTICLES,
  2: SECOND_TRIMESTER_ARTICLES,
  3: THIRD_TRIMESTER_ARTICLES,
};

export const ARTICLES = Object.values(ARTICLES_BY_TRIMESTER).flat();

export function getArticle(week: number): Article {
  const article = ARTICLES[week - 1];
  if (!article) throw new RangeError(`week must be from 1 to ${ARTICLES.length}, got ${week}`);
  return article;
}
