import type { FaqTopic } from './faq-entry';

export const PERIODS_FAQ: FaqTopic = {
  title: 'Periods and cycles',
  entries: [
    {
      question: 'How do I log or correct a period?',
      answer:
        'Open the day in Calendar and set its flow, or choose Log period to enter several days at once. You can change or remove any past entry, and your cycles and predictions follow. Future days cannot be logged.',
      keywords: 'edit delete mistake wrong date undo',
    },
    {
      question: 'Why did my bleeding not start a new cycle?',
      answer:
        'A cycle starts with light, medium or heavy flow at least ten days after the last one began. Spotting never starts one, and neither does more of the same bleed. If Morrow has it wrong either way, open the day and say whether it was a period.',
    },
    {
      question: 'What if my period has not come when Morrow asks?',
      answer:
        'Say that it has not started, and Morrow asks again in two days. You can also snooze the question. Left unanswered, it goes away after five days, and you can log your period whenever it comes. If you could be pregnant, a home test is reliable from the first day of a missed period.',
      keywords: 'late confirm pregnancy',
    },
    {
      question: 'My cycles are long or irregular. Will it work for me?',
      answer:
        'Yes, with wider ranges. Morrow uses the middle length of your last six cycles, however long they are, and shows your next period as a span of days. To stop one unusual cycle from counting, open it in History and leave it out of your averages.',
      keywords: 'pcos perimenopause exclude',
    },
    {
      question: 'Can I stop following my cycle for a while?',
      answer:
        'Yes. In Settings, open Goal and choose to take a break. Fertile days, predictions and all reminders stop. Your history stays, and your nights are still recorded if you wear the bracelet.',
      keywords: 'pause',
    },
    {
      question: 'How do I share my cycles with a doctor?',
      answer:
        'Open a cycle in History and export it as a PDF or a CSV spreadsheet, or make one summary of several cycles. The file is made on your phone, even offline, and goes only where you send it.',
      keywords: 'report print clinician midwife gp',
    },
  ],
};
