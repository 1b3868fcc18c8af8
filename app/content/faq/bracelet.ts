import type { FaqTopic } from './faq-entry';

export const BRACELET_FAQ: FaqTopic = {
  title: 'Your bracelet and your nights',
  entries: [
    {
      question: 'How should I wear the bracelet?',
      answer:
        'Put it on at bedtime, on the same wrist each night, snug enough that it does not slide. In the morning, open Morrow with the bracelet nearby and it syncs by itself. There is no need to wear it by day.',
      keywords: 'strap fit tight',
    },
    {
      question: 'What does it measure?',
      answer:
        'Nine things while you sleep: skin temperature, resting pulse, heart rate variability, breathing rate, sleep and its phases, movement, heat loss, perfusion (blood flow in the skin) and bio impedance (the skin’s electrical resistance). Open any day in Calendar to see them all.',
      keywords: 'hrv parameters sensors',
    },
    {
      question: 'My bracelet will not sync. What can I try?',
      answer:
        'Check that Bluetooth is on and that Morrow is allowed to use it. Charge the bracelet, hold it next to your phone and choose Sync now. If it has been paired with another account since, pair it again from Settings. A failed sync erases nothing.',
      keywords: 'connect pairing found battery problem error working syncing',
    },
    {
      question: 'What if I forget to wear it or to sync?',
      answer:
        'The bracelet keeps your last ten nights, so a late sync loses nothing until the eleventh. A night that you did not wear it shows as a gap. One gap matters little, but several around ovulation can delay its confirmation.',
      keywords: 'missed forgot holiday',
    },
    {
      question: 'Why was last night not counted?',
      answer:
        'A night needs at least four hours of good readings inside your sleep window. A short sleep, a loose strap or a flat battery can leave less. The night is kept, but it stays out of your status and trends and appears as a gap.',
      keywords: 'insufficient invalid missing',
    },
    {
      question: 'I work nights and sleep by day. Can I still use it?',
      answer:
        'Yes. The bracelet counts sleep between 20:00 and 12:00 unless you move that. In Settings, open Sleep window and choose hours that cover when you sleep. The change reaches the bracelet at your next sync.',
      keywords: 'shift nap',
    },
    {
      question: 'What about illness, alcohol or travel?',
      answer:
        'All three can raise your temperature and pulse in a way that resembles ovulation. Open that day in Calendar and leave the night out. When you cross time zones, Morrow follows your phone’s clock, and the dates of earlier nights never move.',
      keywords: 'sick fever drinking jet lag exclude',
    },
    {
      question: 'Why is my temperature lower than on a thermometer?',
      answer:
        'The skin of your wrist is a few degrees cooler than the inside of your body. What matters is the change from your baseline, which is the average of your counted nights on cycle days 4 to 10. Switch between °C and °F in Settings.',
      keywords: 'celsius fahrenheit units bbt basal deviation',
    },
    {
      question: 'How are stress and sleep quality worked out?',
      answer:
        'Stress compares your heart rate variability with your baseline: a drop under 10% is Low, 10% to 25% is Medium, and more is High. It reflects strain on your body and not your mood. Sleep quality, out of 100, combines how long you slept with your share of deep and REM sleep.',
      keywords: 'hrv score',
    },
    {
      question: 'What happens if I replace my bracelet or pass it on?',
      answer:
        'Every night that you have synced stays in Morrow. A new bracelet builds a new baseline, since no two sensors read exactly alike. When someone else pairs your old one, it erases your nights before they can be read.',
      keywords: 'lost broken sell second hand unpair',
    },
  ],
};
