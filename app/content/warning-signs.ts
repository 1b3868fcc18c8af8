export interface WarningSign {
  title: string;
  detail?: string;
}

export type WarningSignStage = 'during' | 'after';

interface WarningSignList {
  emergency: WarningSign[];
  urgent: WarningSign[];
  /** Who to call about an `urgent` sign. */
  contact: string;
  advice: string;
}

const CHEST: WarningSign = {
  title: 'Chest pain or trouble breathing',
  detail: 'Or a racing or irregular heartbeat that does not settle.',
};
const COLLAPSE: WarningSign = { title: 'A seizure, or passing out' };
const SELF_HARM: WarningSign = {
  title: 'Thoughts of harming yourself or someone else',
  detail: 'This can be treated. Ask someone to stay with you until help comes.',
};
const HEADACHE: WarningSign = {
  title: 'A bad headache, or changes in your vision',
  detail: 'Pain that will not go away, blurring or flashing lights.',
};
const SWELLING: WarningSign = { title: 'Sudden swelling of your face, hands or feet' };
const ABDOMINAL_PAIN: WarningSign = {
  title: 'Tummy pain that does not go away',
  detail: 'Including pain just under your ribs.',
};
const FEVER: WarningSign = {
  title: 'A fever of 38 °C (100.4 °F) or more',
  detail: 'Use a thermometer. Your bracelet measures only your skin.',
};
const LEG_PAIN: WarningSign = { title: 'One leg that is painful, swollen, warm or red' };
const WEAKNESS: WarningSign = { title: 'Dizziness that goes on, or overwhelming tiredness' };

/** The `after` list is also read after a loss, so it must not assume a birth. */
export const WARNING_SIGNS: Record<WarningSignStage, WarningSignList> = {
  during: {
    emergency: [
      { title: 'Heavy bleeding', detail: 'Soaking a pad, or bleeding with severe pain.' },
      {
        title: 'Sudden, severe tummy pain',
        detail: 'Or pain at the tip of your shoulder, above all if you feel faint.',
      },
      CHEST,
      COLLAPSE,
      { title: 'A strong urge to push, or you can see or feel the cord' },
      SELF_HARM,
    ],
    urgent: [
      {
        title: 'Your baby’s movements slow, stop or change',
        detail: 'Do not wait until morning, and do not rely on a home doppler or an app.',
      },
      { title: 'Any bleeding, or fluid leaking from your vagina' },
      {
        title: 'Pain low on one side in early pregnancy',
        detail: 'An ectopic pregnancy needs to be ruled out.',
      },
      { title: 'Regular tightenings or period-like pains before 37 weeks' },
      HEADACHE,
      SWELLING,
      ABDOMINAL_PAIN,
      FEVER,
      LEG_PAIN,
      { title: 'Vomiting so much that you cannot keep fluids down' },
      { title: 'Itching without a rash', detail: 'Often on the palms and soles, and at night.' },
      WEAKNESS,
    ],
    contact: 'Call your midwife or doctor now',
    advice:
      'Say that you are pregnant, and how many weeks. If you cannot reach anyone, go to an emergency department.',
  },
  after: {
    emergency: [
      {
        title: 'Sudden or very heavy bleeding',
        detail: 'Above all with faintness, severe tummy pain or pain at the tip of your shoulder.',
      },
      CHEST,
      COLLAPSE,
      { title: 'Confusion, or seeing or hearing things that others do not' },
      SELF_HARM,
    ],
    urgent: [
      { title: 'Soaking a pad in an hour', detail: 'Or passing clots as large as an egg.' },
      { title: 'Discharge that smells bad' },
      FEVER,
      HEADACHE,
      SWELLING,
      ABDOMINAL_PAIN,
      LEG_PAIN,
      { title: 'A wound or a breast that is hot, red or more and more painful' },
      WEAKNESS,
    ],
    contact: 'Call your doctor or midwife now',
    advice:
      'These apply for a year after a pregnancy, however it ended. Say that you were pregnant, and when. If you cannot reach anyone, go to an emergency department.',
  },
};
