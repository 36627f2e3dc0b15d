import ExternalLink from 'lucide-react-native/icons/external-link';
import type {ReactElement} from 'react';
import {Pressable, ScrollView} from 'react-native';

import {BottomSheet} from '@/components/BottomSheet';
import {Icon} from '@/components/Icon';
import {Text} from '@/components/Text';
import {useLinkActions} from '@/hooks/useLinkActions';
import type {Source} from '@/models/catalog';

import {formatSourceCredit} from '../formatSourceCredit';
import {getSourceLinks} from '../getSourceLinks';

interface SourceSheetProps {
  source: Source;
  isOpen: boolean;
  onClose: () => void;
}

export function SourceSheet({
  source,
  ...sheetProps
}: SourceSheetProps): ReactElement {
  const {openWebPage} = useLinkActions();

  function openLink(url: string): void {
    // The sheet would cover the toast that reports a missing browser.
    sheetProps.onClose();
    openWebPage(url);
  }

  return (
    <BottomSheet title="Source" {...sheetProps}>
      <ScrollView contentContainerClassName="px-gutter">
        <Text weight="semibold">{source.title}</Text>
        <Text size="label" color="textSecondary" className="pb-4">
          {formatSourceCredit(source)}
        </Text>
        {getSourceLinks(source).map(({label, url}) => (
          <Pressable
            key={label}
            role="link"
            onPress={() => openLink(url)}
            className="min-h-button flex-row items-center gap-3 border-t border-divider py-2 active:opacity-50">
            <Text
              size="label"
              weight="semibold"
              color="accent"
              className="min-w-0 flex-1">
              {label}
            </Text>
            <Icon glyph={ExternalLink} color="accent" size={18} />
          </Pressable>
        ))}
      </ScrollView>
    </BottomSheet>
  );
}
