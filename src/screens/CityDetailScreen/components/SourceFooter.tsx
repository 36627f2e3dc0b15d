import type {ReactElement} from 'react';

import {describeSourceAge} from '@/catalog/describeSourceAge';
import {SOURCES} from '@/catalog/sources';
import {BottomInset} from '@/components/BottomInset';
import {Note} from '@/components/Note';
import type {CatalogRow} from '@/models/catalog';

interface SourceFooterProps {
  /** Asks the user to confirm the details. */
  advice: string;
  rows: CatalogRow[];
}

export function SourceFooter({advice, rows}: SourceFooterProps): ReactElement {
  const sentences = [
    advice,
    describeSourceAge(rows.flatMap(row => SOURCES[row.source] ?? [])),
  ];
  if (rows.some(row => row.verificationLevel === 'corroborated')) {
    sentences.push('Some details come from unofficial listings.');
  }
  return (
    <>
      <Note text={sentences.join(' ')} className="px-gutter py-4" />
      <BottomInset />
    </>
  );
}
