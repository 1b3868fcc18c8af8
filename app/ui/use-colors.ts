import { createContext, useContext } from 'react';
import { PALETTES, type Colors } from './theme';

export const ColorsContext = createContext<Colors>(PALETTES.light);

export function useColors(): Colors {
  return useContext(ColorsContext);
}
