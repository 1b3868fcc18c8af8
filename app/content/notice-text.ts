import { formatDay, formatDayRange } from '../../core/format/dates';
import { formatCount } from '../../core/format/text';
import { MAX_USUAL_BLEED_DAYS, USUAL_CYCLE_LENGTH } from '../../core/notices/cycle-notices';
import type { Notice } from '../../core/notices/notice';

export function describeNotice(notice: Notice): { title: string; body: string } {
  switch (notice.code) {
    case 'positive_pregnancy_test':
      return {
        title: 'You logged a positive test',
        body: 'Whenever you are ready, pregnancy mode follows your weeks in place of your cycle.',
      };
    case 'pregnancy_test_due':
      return {
        title: 'A pregnancy test may be worth taking',
        body: `Your period is ${formatCount(notice.daysLate, 'day')} later than expected. Most home tests work from the first day of a missed period.`,
      };
    case 'missing_periods':
      return {
        title: 'Are any periods missing?',
        body: `The last one you logged began on ${formatDay(notice.lastPeriodDay, 'withYear')}. If you have had one since, add it to bring your forecasts up to date.`,
      };
    case 'no_recent_period':
      return {
        title: `${notice.dayCount} days since your last logged period`,
        body: 'There are many possible reasons. After three months without one, it is worth talking to a clinician.',
      };
    case 'unlogged_period':
      return {
        title: 'Did a period go unlogged?',
        body: `Your cycle of ${formatDayRange(notice.cycle)} was about twice your usual ${notice.usualLength} days. There may have been a period around ${formatDay(notice.likelyStart)}.`,
      };
    case 'unusual_cycle_lengths':
      return {
        title: 'About your cycle lengths',
        body: `${notice.unusualCount} of your last ${notice.cycleCount} cycles fell outside the typical ${USUAL_CYCLE_LENGTH.min} to ${USUAL_CYCLE_LENGTH.max} days. That is common, and worth mentioning to a clinician.`,
      };
    case 'long_bleed':
      return {
        title: `You logged ${notice.dayCount} days of bleeding`,
        body: `Bleeding for more than ${MAX_USUAL_BLEED_DAYS} days is worth mentioning to a clinician. Get advice today if it is very heavy or you feel faint.`,
      };
    case 'trying_duration':
      return {
        title: 'Support is there if you want it',
        body: `You have been trying for ${notice.monthCount} months. At your age, a fertility check-up is usually offered after ${notice.thresholdMonths} months. It doesn’t mean that anything is wrong.`,
      };
    case 'sleep_window':
      return {
        title: 'Do you sleep at other hours?',
        body: `${notice.nightCount} recent sleeps did not count, because they fell outside your sleep window. You can move it.`,
      };
  }
}
