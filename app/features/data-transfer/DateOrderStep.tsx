import { useState } from 'react';
import { formatDay } from '../../../core/format/dates';
import type { DateOrderQuestion } from '../../../core/import/date-parser';
import type { DateOrder } from '../../../core/import/dates';
import { toDay } from '../../../core/time/day';
import { Button } from '../../ui/Button';
import { DetailScreen } from '../../ui/DetailScreen';
import { OptionCards } from '../../ui/OptionCards';

const ORDER_LABELS: Record<DateOrder, string> = {
  'day-first': 'Day first',
  'month-first': 'Month first',
  'year-first': 'Year first',
};

interface DateOrderStepProps {
  question: DateOrderQuestion;
  onAnswer: (order: DateOrder) => void;
}

export function DateOrderStep({ question, onAnswer }: DateOrderStepProps) {
  const [answer, setAnswer] = useState<DateOrder | null>(null);
  const options = question.choices.map(({ order, date }) => ({
    value: order,
    label: ORDER_LABELS[order],
    description: date ? formatDay(toDay(date), 'withYear') : 'This date would be skipped',
  }));
  return (
    <DetailScreen
      title="Which date is this?"
      subtitle={`Your file has dates like ${question.example}, and doesn’t show which way round they are. Your answer applies to all of them.`}
      footer={
        <Button
          label="Continue"
          isDisabled={answer === null}
          onPress={() => answer && onAnswer(answer)}
        />
      }
    >
      <OptionCards label="Date order" options={options} value={answer} onChange={setAnswer} />
    </DetailScreen>
  );
}
