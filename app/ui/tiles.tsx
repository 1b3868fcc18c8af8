import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { Figure } from '../../core/report/figure';
import { Card } from './Card';
import { Icon } from './Icon';
import { Row } from './layout';
import { SecondaryText, Text } from './Text';
import { SPACE } from './theme';
import { useIsLargeText } from './use-is-large-text';

interface TileProps {
  label: string;
  value: string;
  unit?: string;
  caption?: string;
  icon?: LucideIcon;
  onPress?: () => void;
}

export function Tile({ label, value, unit, caption, icon, onPress }: TileProps) {
  const flexBasis = useIsLargeText() ? '100%' : '40%';
  return (
    <Card onPress={onPress} style={[styles.tile, { flexBasis }]}>
      <Row gap="xs">
        {icon && <Icon icon={icon} color="accent" size={16} />}
        <SecondaryText>{label}</SecondaryText>
      </Row>
      <Text variant="figure">
        {value}
        {unit !== undefined && <SecondaryText>{` ${unit}`}</SecondaryText>}
      </Text>
      {caption !== undefined && (
        <Text variant="caption" color="textMuted">
          {caption}
        </Text>
      )}
    </Card>
  );
}

export function TileGrid({ children }: { children: ReactNode }) {
  return (
    <Row gap="md" align="stretch" wrap>
      {children}
    </Row>
  );
}

export function FigureTiles({ figures }: { figures: Figure[] }) {
  return (
    <TileGrid>
      {figures.map((figure) => (
        <Tile key={figure.label} {...figure} />
      ))}
    </TileGrid>
  );
}

const styles = StyleSheet.create({
  tile: { flexGrow: 1, gap: SPACE.xxs, paddingVertical: SPACE.md, paddingRight: SPACE.sm },
});
