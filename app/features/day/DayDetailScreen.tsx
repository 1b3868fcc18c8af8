import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Pen from 'lucide-react-native/icons/pen';
import { useMemo } from 'react';
import { listCalendarDays } from '../../../core/calendar/calendar-days';
import { getDayLog, type DayLog } from '../../../core/calendar/day-log';
import { formatDay } from '../../../core/format/dates';
import { getNight } from '../../../core/nights/nights';
import { listCycleLabels, listEntryLabels } from '../../content/day-text';
import type { MainScreenProps } from '../../navigation/routes';
import { useFacts, useToday } from '../../state/hooks';
import { Button } from '../../ui/Button';
import { DetailScreen } from '../../ui/DetailScreen';
import { IconButton } from '../../ui/IconButton';
import { Row } from '../../ui/layout';
import { ListRow, ListSection } from '../../ui/list';
import { FlowEditor } from './FlowEditor';
import { FutureDayNotice } from './FutureDayNotice';
import { NightExclusionEditor } from './NightExclusionEditor';
import { NightSection } from './NightSection';
import { NoteEditor } from './NoteEditor';
import { useNoteDrafts } from './use-note-drafts';

/** Further back than this, the year is more useful in the title than the weekday. */
const MAX_DAYS_WITHOUT_YEAR = 180;

function summarizeLog(log: DayLog): string {
  return listEntryLabels(log).join(' · ') || 'Add symptoms, a test or sex';
}

export function DayDetailScreen({ route, navigation }: MainScreenProps<'DayDetail'>) {
  const { day } = route.params;
  const facts = useFacts();
  const today = useToday();
  const drafts = useNoteDrafts(day);
  const { hasUnsavedChanges } = drafts;
  const cycleLabels = useMemo(
    () => listCalendarDays(facts, { first: day, last: day }, today).flatMap(listCycleLabels),
    [facts, day, today],
  );

  return (
    <DetailScreen
      title={formatDay(day, today - day > MAX_DAYS_WITHOUT_YEAR ? 'withYear' : 'weekday')}
      subtitle={cycleLabels.join(' · ') || undefined}
      action={
        <Row>
          <IconButton
            icon={ChevronLeft}
            label="Previous day"
            isRepeatable
            isFilled
            isDisabled={hasUnsavedChanges}
            onPress={() => navigation.setParams({ day: day - 1 })}
          />
          <IconButton
            icon={ChevronRight}
            label="Next day"
            isRepeatable
            isFilled
            isDisabled={hasUnsavedChanges}
            onPress={() => navigation.setParams({ day: day + 1 })}
          />
        </Row>
      }
      footer={hasUnsavedChanges && <Button label="Save note" onPress={drafts.saveNotes} />}
    >
      {day > today ? (
        <FutureDayNotice />
      ) : (
        <>
          <FlowEditor day={day} />
          <ListSection>
            <ListRow
              icon={Pen}
              label="Your log"
              description={summarizeLog(getDayLog(facts, day))}
              onPress={() => navigation.navigate('Log', { day })}
            />
          </ListSection>
          <NoteEditor drafts={drafts} />
          <NightSection day={day} />
          {getNight(facts, day)?.quality === 'valid' && <NightExclusionEditor day={day} />}
        </>
      )}
    </DetailScreen>
  );
}
