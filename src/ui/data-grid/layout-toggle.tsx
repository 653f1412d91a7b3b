import Rows3 from 'lucide-react-native/icons/rows-3';
import Table2 from 'lucide-react-native/icons/table-2';
import type { ReactNode } from 'react';

import { IconButton } from '../icon-button';
import type { DataLayout } from './data-grid';

type LayoutToggleProps = { layout: DataLayout; onChange: (layout: DataLayout) => void; variant?: 'floating' | 'plain' };

export function LayoutToggle({ layout, onChange, variant }: LayoutToggleProps): ReactNode {
  if (layout === 'grid') {
    return <IconButton icon={Rows3} label="Show as cards" variant={variant} onPress={() => onChange('cards')} />;
  }
  return <IconButton icon={Table2} label="Show as grid" variant={variant} onPress={() => onChange('grid')} />;
}
