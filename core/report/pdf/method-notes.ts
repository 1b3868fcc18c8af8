import { MIN_VALID_HOURS } from '../../nights/nights';

export const MEASUREMENT_NOTE = `Readings come from a wrist bracelet worn asleep; skin temperature is lower than core temperature. Nights with under ${MIN_VALID_HOURS} valid hours, or left out for illness, alcohol or travel, are not counted.`;

export const OVULATION_NOTE =
  'Periods are self-reported. Ovulation is an estimate: “confirmed” means that a sustained rise in skin temperature followed it, not that a scan or blood test showed it.';
