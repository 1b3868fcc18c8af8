export const MEDICAL_NOTE =
  'Your fertile status is an estimate. It is not contraception, and it does not replace medical advice.';
