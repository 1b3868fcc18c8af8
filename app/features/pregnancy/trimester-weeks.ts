import { PREGNANCY_LENGTH_DAYS } from '../../../core/pregnancy/pregnancy-progress';
import { ARTICLES_BY_TRIMESTER } from '../../content/articles/articles';

export const TERM_WEEK_COUNT = PREGNANCY_LENGTH_DAYS / 7;

/** The week numbers of each trimester, up to the due date. */
export const TRIMESTER_WEEKS = Object.values(ARTICLES_BY_TRIMESTER).map((articles) =>
  articles.map(({ week }) => week).filter((week) => week <= TERM_WEEK_COUNT),
);
