import type { Figure } from '../../../core/report/figure';
import { Tile, TileGrid } from '../../ui/tiles';

export function FigureTiles({ figures }: { figures: Figure[] }) {
  return (
    <TileGrid>
      {figures.map((figure) => (
        <Tile key={figure.label} {...figure} />
      ))}
    </TileGrid>
  );
}
