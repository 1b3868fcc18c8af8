import type { FaqTopic } from './faq-entry';

export const FERTILITY_FAQ: FaqTopic = {
  title: 'Your fertile window',
  entries: [
    {
      question: 'Can I use Morrow as contraception?',
      answer:
        'No. Your status is an estimate, and ovulation can come earlier or later than any estimate. You can become pregnant on a day marked Not fertile. A pharmacist, nurse or doctor can help you choose a method of contraception.',
      keywords: 'birth control avoid prevent pregnancy safe days',
    },
    {
      question: 'How does Morrow find my fertile days?',
      answer:
        'It compares each night with your baseline. The window opens when several signals shift together, such as a higher pulse and lower heart rate variability, or when your cycle length says that it is time. It is confirmed closed once your skin temperature has stayed up for three counted nights.',
      keywords: 'algorithm ovulation work',
    },
    {
      question: 'What do Fertile, Peak and Not fertile mean?',
      answer:
        'Fertile means that sex today could lead to pregnancy. Peak marks the two days before ovulation, when the chance is highest. Ovulation can be confirmed only afterwards, so on the day itself Peak is a prediction. Not fertile means that conceiving is unlikely, never impossible.',
      keywords: 'status best time',
    },
    {
      question: 'Why is my status Unknown?',
      answer:
        'Usually because there is no baseline yet. Morrow needs three counted nights between days 4 and 10 of a cycle, so if you joined mid-cycle you will have one after your next period. It also says Unknown when a temperature rise is long overdue. Today gives the reason that applies to you.',
    },
    {
      question: 'How accurate is it?',
      answer:
        'Morrow has not been tested in a clinical study, so it quotes no accuracy figure. Estimates are best when you wear the bracelet every night and log every period. Illness, alcohol, travel and irregular cycles make them less certain.',
      keywords: 'accuracy reliable trust wrong',
    },
    {
      question: 'Why did my ovulation day move?',
      answer:
        'Until your temperature rises, ovulation is a forecast, and each new night can move it. A confirmation is also withdrawn if your temperature falls back within days, as it does after a fever. If you edit a past period, Morrow works out everything after it again.',
      keywords: 'prediction changed',
    },
    {
      question: 'What if ovulation is not confirmed?',
      answer:
        'It means that the bracelet saw no clear, lasting temperature rise. Missed nights or a loose strap can hide one, and an occasional cycle without ovulation is common. Morrow cannot tell which it was. If it keeps happening, show your cycle reports to a doctor.',
      keywords: 'anovulation ovulate',
    },
    {
      question: 'Does it work with hormonal contraception or fertility treatment?',
      answer:
        'Not for fertile days. The pill, implant, injection, hormonal coil and fertility medicines can all change the signals that Morrow reads. You can still follow your sleep and pulse. During treatment, go by your clinic’s timing.',
      keywords: 'ivf iud progesterone medication',
    },
  ],
};
