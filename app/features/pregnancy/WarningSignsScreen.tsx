import type { LucideIcon } from 'lucide-react-native';
import Phone from 'lucide-react-native/icons/phone';
import Siren from 'lucide-react-native/icons/siren';
import { useState } from 'react';
import {
  WARNING_SIGNS,
  type WarningSign,
  type WarningSignStage,
} from '../../content/warning-signs';
import { usePregnancy } from '../../state/hooks';
import { Banner } from '../../ui/Banner';
import { DetailScreen } from '../../ui/DetailScreen';
import { Icon } from '../../ui/Icon';
import { Row, Stack } from '../../ui/layout';
import { ListRow, ListSection } from '../../ui/list';
import type { Option } from '../../ui/option';
import { SegmentedControl } from '../../ui/SegmentedControl';
import { Text } from '../../ui/Text';
import type { ColorName } from '../../ui/theme';
import { ReviewNote } from './ReviewNote';

const STAGE_OPTIONS: Option<WarningSignStage>[] = [
  { value: 'during', label: 'During pregnancy' },
  { value: 'after', label: 'Afterwards' },
];

interface SignGroupProps {
  title: string;
  icon: LucideIcon;
  color: ColorName;
  signs: WarningSign[];
}

function SignGroup({ title, icon, color, signs }: SignGroupProps) {
  return (
    <Stack>
      <Row>
        <Icon icon={icon} color={color} size={22} />
        <Text role="heading" variant="heading" color={color}>
          {title}
        </Text>
      </Row>
      <ListSection>
        {signs.map((sign) => (
          <ListRow key={sign.title} label={sign.title} description={sign.detail} />
        ))}
      </ListSection>
    </Stack>
  );
}

export function WarningSignsScreen() {
  const isPregnant = usePregnancy() !== null;
  const [stage, setStage] = useState<WarningSignStage>(isPregnant ? 'during' : 'after');
  const { emergency, urgent, contact, advice } = WARNING_SIGNS[stage];
  return (
    <DetailScreen
      title="Urgent warning signs"
      subtitle="One sign is enough, at any hour, whatever your bracelet shows."
    >
      <SegmentedControl label="Stage" options={STAGE_OPTIONS} value={stage} onChange={setStage} />
      <SignGroup title="Call emergency services" icon={Siren} color="danger" signs={emergency} />
      <SignGroup title={contact} icon={Phone} color="warning" signs={urgent} />
      <Banner title="If something else feels wrong, call anyway" body={advice} />
      <ReviewNote />
    </DetailScreen>
  );
}
