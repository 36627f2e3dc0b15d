import {useNavigation} from '@react-navigation/native';
import Search from 'lucide-react-native/icons/search';
import type {ReactElement} from 'react';
import {Pressable} from 'react-native';

import {Icon} from './Icon';
import {Text} from './Text';

export const SEARCH_PLACEHOLDER = 'City, postcode, bank, hospital…';

/** Looks like the search field, and opens Search. */
export function SearchButton(): ReactElement {
  const navigation = useNavigation();
  return (
    <Pressable
      role="button"
      aria-label="Search"
      onPress={() => navigation.navigate('Search')}
      className="mx-gutter my-2 min-h-touch flex-row items-center gap-2 rounded-card bg-surface px-3 active:opacity-60">
      <Icon glyph={Search} color="textSecondary" size={18} />
      <Text color="textSecondary" numberOfLines={1} className="flex-1">
        {SEARCH_PLACEHOLDER}
      </Text>
    </Pressable>
  );
}
