import {atom, useAtomValue, useSetAtom} from 'jotai';
import Star from 'lucide-react-native/icons/star';
import {type ReactElement, useMemo} from 'react';

import {favouriteIdsAtom, toggleFavouriteAtom} from '@/atoms/favourites';
import type {ColorName} from '@/constants/colors';
import type {City} from '@/models/city';

import {IconButton} from './IconButton';

interface FavouriteButtonProps {
  city: City;
  /** The outline of the empty star. */
  color?: ColorName;
}

export function FavouriteButton({
  city,
  color = 'iconMuted',
}: FavouriteButtonProps): ReactElement {
  const isFavourite = useAtomValue(
    useMemo(
      () => atom(get => get(favouriteIdsAtom).includes(city.id)),
      [city.id],
    ),
  );
  const toggleFavourite = useSetAtom(toggleFavouriteAtom);
  return (
    <IconButton
      glyph={Star}
      label={
        isFavourite
          ? `Remove ${city.name} from favourites`
          : `Add ${city.name} to favourites`
      }
      color={isFavourite ? 'starOutline' : color}
      fill={isFavourite ? 'star' : undefined}
      size={22}
      onPress={() => toggleFavourite(city.id)}
    />
  );
}
