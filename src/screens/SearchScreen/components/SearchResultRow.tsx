import {useNavigation} from '@react-navigation/native';
import BedDouble from 'lucide-react-native/icons/bed-double';
import ChartCandlestick from 'lucide-react-native/icons/chart-candlestick';
import Coins from 'lucide-react-native/icons/coins';
import Globe from 'lucide-react-native/icons/globe';
import Hospital from 'lucide-react-native/icons/hospital';
import Landmark from 'lucide-react-native/icons/landmark';
import Mailbox from 'lucide-react-native/icons/mailbox';
import Plane from 'lucide-react-native/icons/plane';
import {Fragment, type ReactElement, type ReactNode} from 'react';
import {Keyboard} from 'react-native';

import {FlagBadge} from '@/components/FlagBadge';
import type {IconGlyph} from '@/components/Icon';
import {IconBadge} from '@/components/IconBadge';
import {ListRow} from '@/components/ListRow';
import {Text, type TextProps} from '@/components/Text';
import type {SearchKind, SearchResult} from '@/models/search';

import {HighlightedText} from './HighlightedText';

const KIND_GLYPHS: Record<SearchKind, IconGlyph> = {
  // Cities show their flag, so only airports use this one.
  City: Plane,
  Postal: Mailbox,
  Bank: Landmark,
  Currency: Coins,
  ISO: Globe,
  Exchange: ChartCandlestick,
  Hospital,
  Hotel: BedDouble,
};

interface SearchResultRowProps {
  result: SearchResult;
}

export function SearchResultRow({result}: SearchResultRowProps): ReactElement {
  const navigation = useNavigation();
  const {entry, matchedText, matchedQuery} = result;
  const {city, title, detail, warning, tab, rowId} = entry;
  const isCity = rowId === undefined;

  const location = isCity ? city.country : `${city.flagEmoji} ${city.name}`;
  // An alias or an ISO code appears only when it is what matched.
  const extraText = [title, detail, location].includes(matchedText)
    ? undefined
    : matchedText;
  const subtitleParts = [extraText, detail, location].filter(
    part => part !== undefined,
  );

  function highlightIfMatched(
    text: string,
    size: TextProps['size'],
  ): ReactNode {
    return text === matchedText ? (
      <HighlightedText text={text} query={matchedQuery} size={size} />
    ) : (
      text
    );
  }

  function openResult(): void {
    Keyboard.dismiss();
    navigation.navigate('CityDetail', {cityId: city.id, tab, highlight: rowId});
  }

  return (
    <ListRow
      badge={
        isCity ? (
          <FlagBadge flagEmoji={city.flagEmoji} />
        ) : (
          <IconBadge glyph={KIND_GLYPHS[entry.kind]} />
        )
      }
      title={highlightIfMatched(title, 'body')}
      subtitle={subtitleParts.map((part, index) => (
        <Fragment key={index}>
          {index > 0 && ' · '}
          {highlightIfMatched(part, 'caption')}
        </Fragment>
      ))}
      detail={
        warning && (
          <Text size="caption" weight="semibold" color="danger">
            {warning}
          </Text>
        )
      }
      onPress={openResult}
    />
  );
}
