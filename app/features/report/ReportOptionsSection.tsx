import type { ReportOptions } from '../../../core/report/report-log';
import { ListSection, SwitchRow } from '../../ui/list';

interface ReportOptionsSectionProps {
  value: ReportOptions;
  onChange: (value: ReportOptions) => void;
}

export function ReportOptionsSection({ value, onChange }: ReportOptionsSectionProps) {
  return (
    <ListSection
      title="Left out unless you choose"
      footnote="The file is made on this phone. It has your readings, bleeding, tests, cervical fluid and symptoms. A PDF also has your date of birth."
    >
      <SwitchRow
        label="Include my notes"
        isOn={value.includesNotes}
        onChange={(includesNotes) => onChange({ ...value, includesNotes })}
      />
      <SwitchRow
        label="Include sex"
        isOn={value.includesSex}
        onChange={(includesSex) => onChange({ ...value, includesSex })}
      />
    </ListSection>
  );
}
