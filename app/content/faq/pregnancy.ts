import type { FaqTopic } from './faq-entry';

export const PREGNANCY_FAQ: FaqTopic = {
  title: 'Pregnancy',
  entries: [
    {
      question: 'I am pregnant. What changes in the app?',
      answer:
        'In Settings, open Goal and say that you are pregnant. Today then shows your week, and a Pregnancy tab appears with trends and a weekly article. Fertile days and questions about your period stop. Your past cycles are kept.',
      keywords: 'mode start positive test',
    },
    {
      question: 'Why is my week one ahead of my midwife’s?',
      answer:
        'Morrow names the week that you are in, while clinicians count the weeks you have finished. At 8 weeks and 4 days, written 8w 4d, you are in week 9. Both are shown, and 8w 4d is the one to give your midwife.',
      keywords: 'gestational age different wrong',
    },
    {
      question: 'My scan gave a different due date. How do I change it?',
      answer:
        'On the Pregnancy tab, choose Due date and enter the one from your scan. Your week, articles and trends follow it. Until then, your due date is 280 days after the first day of your last period.',
      keywords: 'ultrasound ivf',
    },
    {
      question: 'Can the bracelet tell whether I am pregnant, or whether my baby is well?',
      answer:
        'No. A temperature that stays high can be a reason to take a test, but only a test can tell. The bracelet measures you and not your baby, and it cannot detect a miscarriage, pre-eclampsia or labour. If anything worries you, call your midwife or doctor, whatever your charts show.',
      keywords: 'heartbeat pregnancy',
    },
    {
      question: 'My pregnancy has ended. What should I do in the app?',
      answer:
        'When you are ready, choose End pregnancy mode on the Pregnancy tab. You do not have to say why. The weekly content stops at once, and you can take a break. Bleeding in the next two weeks, or six after a birth, starts a cycle only if you say that it is a period.',
      keywords: 'loss miscarriage abortion termination stillbirth ectopic postpartum',
    },
  ],
};
