import {clsx} from 'clsx';
import type {ReactElement} from 'react';

import {Text} from './Text';

interface SectionLabelProps {
  label: string;
  className?: string;
}

export function SectionLabel({
  label,
  className,
}: SectionLabelProps): ReactElement {
  return (
    <Text
      role="heading"
      size="caption"
      weight="semibold"
      color="textSecondary"
      className={clsx('px-gutter pb-1 pt-4', className)}>
      {label}
    </Text>
  );
}
