import Mailbox from 'lucide-react-native/icons/mailbox';
import type {ReactElement} from 'react';

import {getPostalEntries} from '@/catalog/rows';
import {Note} from '@/components/Note';
import {StatusMessage} from '@/components/StatusMessage';
import type {City} from '@/models/city';

import {DetailList} from '../../components/DetailList';
import {SourceFooter} from '../../components/SourceFooter';
import {PostalRow} from './PostalRow';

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
      {entries.map(entry => (
        <PostalRow key={entry.id} entry={entry} />
      ))}
      <SourceFooter
        advice="Confirm the address with the recipient before you post anything."
        rows={entries}
      />
    </DetailList>
  );
}
