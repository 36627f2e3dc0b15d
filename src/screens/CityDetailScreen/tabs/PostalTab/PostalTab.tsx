import Mailbox from 'lucide-react-native/icons/mailbox';
import type {ReactElement} from 'react';

import {getPostalEntries} from '@/catalog/rows';
import {Note} from '@/components/Note';
import {StatusMessage} from '@/components/StatusMessage';
import type {City} from '@/models/city';

import {CodeRow} from '../../components/CodeRow';
import {DetailList} from '../../components/DetailList';
import {SourceFooter} from '../../components/SourceFooter';

const SCOPE_CAPTIONS = {
  area: null,
  prefix: 'Start of the code only',
  example: 'Example; the area has other codes',
};

interface PostalTabProps {
  city: City;
}

export function PostalTab({city}: PostalTabProps): ReactElement {
  const entries = getPostalEntries(city.id);
  if (entries.length === 0) {
    return (
      <StatusMessage
        glyph={Mailbox}
        title="No postal codes listed"
        help={`We have no reliable source for ${city.name}. Ask the recipient for the code.`}
      />
    );
  }
  return (
    <DetailList>
      {!city.hasPostalCodes && (
        <Note
          text={`Addresses in ${city.name} use no postal code. These are its districts.`}
          className="mx-gutter mb-1 mt-4 rounded-card bg-surface p-3"
        />
      )}
      {entries.map(({id, district, scope, code}) => (
        <CodeRow
          key={id}
          id={id}
          title={district}
          caption={scope && SCOPE_CAPTIONS[scope]}
          code={code}
        />
      ))}
      <SourceFooter
        advice="Confirm the address with the recipient before you post anything."
        rows={entries}
      />
    </DetailList>
  );
}
