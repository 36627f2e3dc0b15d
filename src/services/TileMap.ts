import type {ComponentType} from 'react';

export type TileMap = ComponentType;
