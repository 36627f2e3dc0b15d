import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type {ReactElement} from 'react';

import {Icon} from '@/components/Icon';
import {ListRow} from '@/components/ListRow';
import type {Source} from '@/models/catalog';

import {formatSourceCredit} from '../formatSourceCredit';

interface SourceRowProps {
  source: Source;
  onSelect: (source: Source) => void;
}

export function SourceRow({source, onSelect}: SourceRowProps): ReactElement {
  return (
    <ListRow
      title={source.title}
      subtitle={formatSourceCredit(source)}
      detail={<Icon glyph={ChevronRight} color="iconMuted" size={18} />}
      onPress={() => onSelect(source)}
    />
  );
}
